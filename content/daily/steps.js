const here = (path) => new URL(path, import.meta.url);

export default [
  {
    id: 'daily/days',
    builder: here('./buildDays.js'),
    optionalSources: ['spurgeon-morning-evening', 'daily-light'],
    optionalNeeds: ['bibles/bsb', 'bibles/kjv'],
    data: [here('./days'), here('./pairings.json')],
  },
  {
    id: 'daily/paintings',
    builder: here('./buildPaintings.js'),
    optionalSources: [
      'paintings-aic',
      'paintings-aic-large',
      'paintings-commons',
      'paintings-gospel',
      'paintings-gospel-details',
      'paintings-met',
      'paintings-met-npm',
      'paintings-textbook',
    ],
    data: [here('./paintings.json')],
  },
];
