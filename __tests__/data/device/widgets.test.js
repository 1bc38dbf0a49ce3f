import {settle, startOnPlatform} from '../../support/onPlatform';

const mockFiles = new Map();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  pathForGroup: async (group) => `/shared/${group}`,
  writeFile: async (path, text) => mockFiles.set(path, text),
  readFile: async (path) =>
    mockFiles.get(path) ?? Promise.reject(new Error('ENOENT')),
}));

const SHEPHERD = {
  date: '2026-12-31',
  reference: 'John 10:11',
  text: 'I am the good shepherd.',
  link: '/bible/kjv/43/10?verse=11',
};
const BEGINNING = {
  date: '2027-01-01',
  reference: '창세기 1:1',
  text: '태초에 하나님이 천지를 창조하시니라',
  link: 'biblereadingprayer://bible/krv/1/1?verse=1',
};
const WIDGET = {
  widgetName: 'VerseWidget',
  widgetId: 7,
  width: 300,
  height: 140,
};

let adapter, drawn, tasks;

/** The widget library's own JavaScript builds each tree that is drawn. */
function start(os) {
  mockFiles.clear();
  drawn = null;
  ({tasks} = startOnPlatform(os, {
    AndroidWidget: {
      getWidgetInfo: async (name) => (name === 'VerseWidget' ? [WIDGET] : []),
      drawWidgetById: (trees) => {
        drawn = trees;
      },
    },
  }));
  adapter = jest.requireActual('../../../data/device/widgets');
  adapter.registerWidgets();
}

const shownTexts = () => drawn.light.children.map(({props}) => props.text);
const setClock = (localTime) =>
  jest.spyOn(Date, 'now').mockReturnValue(new Date(localTime).getTime());
const systemUpdate = (changes) =>
  tasks.RNWidgetBackgroundTask({
    ...WIDGET,
    widgetAction: 'WIDGET_UPDATE',
    ...changes,
  });

afterEach(() => jest.restoreAllMocks());

describe('the Android widget', () => {
  beforeEach(async () => {
    start('android');
    setClock('2026-12-31T23:59');
    await adapter.publishWidgetDays([BEGINNING, SHEPHERD]);
    await settle();
  });

  test('shows the verse at once, and a tap opens it', () => {
    expect(shownTexts()).toEqual([SHEPHERD.reference, SHEPHERD.text]);
    expect(drawn.light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: {uri: 'biblereadingprayer://bible/kjv/43/10?verse=11'},
      accessibilityLabel: 'John 10:11. I am the good shepherd.',
    });
    expect(drawn.dark.props.backgroundColor).not.toBe(
      drawn.light.props.backgroundColor,
    );
  });

  test.each([
    ['turns at local midnight', '2027-01-01T00:00', BEGINNING],
    ['keeps the last verse when they run out', '2027-02-01T12:00', BEGINNING],
    ['shows the first after a flight west', '2026-12-30T20:00', SHEPHERD],
  ])('%s', async (_, localTime, day) => {
    setClock(localTime);
    await systemUpdate();
    expect(shownTexts()).toEqual([day.reference, day.text]);
  });

  test('gives the verse more lines as it grows', async () => {
    const linesAt = async (height) => {
      await systemUpdate({widgetAction: 'WIDGET_RESIZED', height});
      return drawn.light.children[1].props.maxLines;
    };
    expect(await linesAt(40)).toBe(1);
    expect(await linesAt(400)).toBeGreaterThan(await linesAt(200));
  });

  test.each([
    ['missing', undefined],
    ['cut short', '[{"date":'],
  ])('opens the app when its file is %s', async (_, text) => {
    mockFiles.set('/documents/widget-days.json', text);
    await systemUpdate();
    expect(shownTexts()).toEqual(['Bible Reading Prayer']);
    expect(drawn.light.props.clickAction).toBe('OPEN_APP');
  });
});

test('on iOS the days go to the App Group, oldest first', async () => {
  start('ios');
  await adapter.publishWidgetDays([BEGINNING, SHEPHERD]);
  const file = '/shared/group.app.biblereadingprayer/widget-days.json';
  expect(JSON.parse(mockFiles.get(file))).toEqual([
    {...SHEPHERD, link: 'biblereadingprayer://bible/kjv/43/10?verse=11'},
    BEGINNING,
  ]);
  expect(drawn).toBeNull();
});

test('the browser twin has the same calls', () => {
  start('ios');
  const twin = require('../../../data/device/widgets.web');
  expect(Object.keys(twin).sort()).toEqual(Object.keys(adapter).sort());
});
