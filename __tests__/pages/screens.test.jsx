import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter, Modal, Platform} from 'react-native';

import {
  PATIENCE,
  renderApp,
  subscribe,
  withServer,
} from '../support/app/renderApp';
import {toastShown} from '../../data/store/appStatus';
import strings from '../../logic/localization/translations/en.json';
import {STACK_SCREENS, TAB_SCREENS} from '../../navigation/screens';
import {VISITS} from '../support/app/screenVisits';
import {testIfBuilt} from '../support/app/testIfBuilt';

withServer();

const settings = {defaultTranslationId: 'kjv'};
// React Navigation's stack uses the first; the second is about a slow machine.
const LIBRARY_WARNING =
  /^(InteractionManager has been deprecated|\w+InvariantMiddleware took)/;

let complaints;
beforeEach(() => {
  complaints = [];
  const complain = (...parts) => complaints.push(parts.join(' '));
  jest.spyOn(console, 'error').mockImplementation(complain);
  jest.spyOn(console, 'warn').mockImplementation(complain);
});

/** React Native throws at such text, but the browser and Jest draw it. */
function textOutsideText(node, parent) {
  if (typeof node === 'string') {
    return parent.type === 'Text' ? [] : [node];
  }
  return (node.children ?? []).flatMap((child) => textOutsideText(child, node));
}

function expectSoundScreen() {
  expect(textOutsideText({children: [screen.toJSON()].flat()})).toEqual([]);
  expect(complaints.filter((text) => !LIBRARY_WARNING.test(text))).toEqual([]);
}

const shown = (words) => screen.findAllByText(words, {}, PATIENCE);

test('every screen has a visit', () => {
  const names = [...TAB_SCREENS, ...STACK_SCREENS].map(({name}) => name);
  expect(Object.keys(VISITS).sort()).toEqual(names.sort());
});

test.each(Object.entries(VISITS))('%s', async (_name, visit) => {
  const {holds, isGuest, once, path, prepare, shows} = visit;
  await renderApp(path, {
    settings,
    async prepare(store) {
      if (!isGuest) {
        await subscribe(store);
      }
      await prepare?.(store);
    },
  });
  await once?.();
  await (holds ? screen.findByDisplayValue(holds, {}, PATIENCE) : shown(shows));
  expectSoundScreen();
});

testIfBuilt('study/commentary.db', 'study/words.db')(
  'Study shows the commentary and the Greek',
  async () => {
    await renderApp('study-bible/kjv/43/10', {settings, prepare: subscribe});
    await shown(/Matthew Henry · in English/);
    expectSoundScreen();
    fireEvent.press(screen.getByText('Greek'));
    const [word] = await screen.findAllByTestId('studyPage.word');
    expect(word).toHaveTextContent(/\p{Script=Greek}/u);
    fireEvent.press(word);
    await shown(/Dictionary form/);
    expectSoundScreen();
  },
);

test('the first start leads to Today', async () => {
  await renderApp('', {settings: {...settings, onboarded: false}});
  for (const label of ['Continue', 'Continue', 'Continue as guest']) {
    fireEvent.press((await shown(label))[0]);
  }
  await shown(VISITS.Today.shows);
  expectSoundScreen();
});

if (Platform.OS === 'android') {
  test('Back retraces the first start, and only then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    const pressBack = () =>
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await renderApp('', {settings: {...settings, onboarded: false}});
    fireEvent.press((await shown('Continue'))[0]);
    expect(screen.getByLabelText('Back')).toBeOnTheScreen();

    pressBack();
    expect(screen.queryByLabelText('Back')).toBeNull();
    expect(exitApp).not.toHaveBeenCalled();
    pressBack();
    expect(exitApp).toHaveBeenCalled();
  });
} else {
  test('a swipe back from a linked screen has the tabs to uncover', async () => {
    await renderApp('about', {settings});
    await shown('About');
    expect(
      screen.getAllByRole('tab', {includeHiddenElements: true}),
    ).toHaveLength(TAB_SCREENS.length);
  });
}

test('a failure shows once, inside a sheet for as long as it is open', async () => {
  const failure = strings.errors.storage_failed;
  const {store} = await renderApp('reminders', {settings});
  fireEvent.press((await shown(strings.remindersPage.add))[0]);
  const close = await screen.findByLabelText('Close');
  act(() => store.dispatch(toastShown('errors.storage_failed')));
  expect(
    screen.getAllByText(failure, {includeHiddenElements: true}),
  ).toHaveLength(1);
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText(failure),
  ).toBeOnTheScreen();

  fireEvent.press(close);
  expect(await shown(failure)).toHaveLength(1);
});

test.each([
  ['a page above the tabs keeps', 'about', 1],
  ['a tab leaves it to the tab bar to keep', 'more', 0],
])('%s clear of the home bar', async (_name, path, count) => {
  await renderApp(path, {settings});
  await shown('About');
  expect(screen.queryAllByTestId('homeBarRoom')).toHaveLength(count);
});
