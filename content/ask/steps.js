import {TRANSLATIONS} from '../../logic/bible/translations.js';

const here = (file) => new URL(file, import.meta.url);

export default [
  {
    id: 'ask/index',
    builder: here('./index/buildIndex.js'),
    optionalSources: [
      'openbible-topic-scores',
      'openbible-topic-votes',
      'openbible-cross-references',
      'naves',
      'translation-questions',
      'westminster-confession',
      'mhcc',
    ],
    optionalNeeds: TRANSLATIONS.filter(({editionOf}) => !editionOf).map(
      ({id}) => `bibles/${id}`,
    ),
    data: [
      here('./guides'),
      here('./traditions'),
      here('./examples'),
      here('./index/keyPassages'),
    ],
  },
];
