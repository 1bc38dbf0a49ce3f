import {
  DocumentDirectoryPath,
  mkdir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {Image} from 'expo-image';
import {Linking, NativeModules} from 'react-native';

import {foregrounded} from '../../data/store/appStatus';
import {AppError} from '../../logic/AppError';
import {datesFrom, localDate} from '../../logic/daily/dates';
import {PATIENCE, renderApp, withServer} from '../support/app/renderApp';
import {testIfBuilt} from '../support/app/testIfBuilt';

const server = withServer();

const notifier = NativeModules.NotifeeApiModule;

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name}, PATIENCE));

const expectPending = (slots) =>
  waitFor(async () => {
    const pending = await notifier.getTriggerNotifications();
    expect(
      pending.map(({notification: {data}}) => `${data.weekday} ${data.time}`),
    ).toEqual(slots);
  }, PATIENCE);

async function saveAt(hour, minute) {
  const date = new Date(2001, 0, 15, hour, minute);
  fireEvent(await screen.findByTestId('timePicker'), 'valueChange', {}, date);
  await press('Save');
}

async function addOnWeekends() {
  await press('Add a reminder');
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await press(day, 'checkbox');
  }
  await saveAt(7, 30);
}

beforeEach(() => mkdir(DocumentDirectoryPath));

test('check 11: a reminder waits under the banner until notifications are allowed', async () => {
  const settings = jest
    .spyOn(notifier, 'getNotificationSettings')
    .mockResolvedValue({authorizationStatus: 0});
  const {store} = await renderApp('reminders');
  await addOnWeekends();
  await screen.findByText('Sun, Sat · Inactive', {}, PATIENCE);
  expect(
    screen.getByText('7:30 AM', {includeHiddenElements: true}),
  ).toBeTruthy();
  await expectPending([]);

  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  settings.mockRestore();
  act(() => store.dispatch(foregrounded()));
  await waitFor(() =>
    expect(screen.queryByTestId('remindersPage.permissionBanner')).toBeNull(),
  );
});

test('a new time keeps the weekdays, and deleting leaves nothing pending', async () => {
  await renderApp('reminders');
  await addOnWeekends();
  await expectPending(['0 07:30', '6 07:30']);
  await press(/^7:30 AM/);
  await saveAt(21, 5);
  await expectPending(['0 21:05', '6 21:05']);
  await press(/^9:05 PM/);
  await press('Delete');
  await expectPending([]);
});

testIfBuilt('bibles/krv.db')(
  "keeps a week's pictures, and gives the widgets two weeks of verses",
  async () => {
    Image.prefetch.mockClear();
    await renderApp('', {
      settings: {uiLanguage: 'ko', defaultTranslationId: 'krv'},
    });
    const days = await waitFor(async () => {
      const file = await readFile(
        `${DocumentDirectoryPath}/widget-days.json`,
        'utf8',
      );
      expect(JSON.parse(file)[0].reference).toMatch(/^[가-힣]/);
      return JSON.parse(file);
    }, PATIENCE);
    expect(days.map(({date}) => date)).toEqual(
      datesFrom(localDate(Date.now()), 15),
    );
    expect(screen.getByTestId('todayPage.verse')).toHaveTextContent(
      days[0].text,
    );
    expect(days[0].link).toMatch(
      /^biblereadingprayer:\/\/verse\/krv\/\d+\/\d+\?verse=\d/,
    );
    expect(Image.prefetch.mock.lastCall[0]).toHaveLength(8);
  },
);

test("a widget's link opens the verse and counts the day", async () => {
  await renderApp('verse/kjv/43/10?verse=11');
  await screen.findAllByText(/I am the good shepherd/, {}, PATIENCE);
  await press('Back');
  await screen.findByText('1-day streak', {}, PATIENCE);
});

test('offline, a change of translation takes the words from its download', async () => {
  // Loaded this late, so that they see the test server's address.
  const {selectDailyErrorCode} = require('../../data/store/daily/days');
  const {
    downloadAsked,
    selectInstalled,
  } = require('../../data/store/downloads');
  const {defaultTranslationChosen} = require('../../data/store/settings');
  const {store} = await renderApp('', {
    settings: {defaultTranslationId: 'asv'},
  });
  await screen.findByText(/\(ASV\)$/, {}, PATIENCE);
  act(() => store.dispatch(downloadAsked('kjv')));
  await waitFor(
    () => expect(selectInstalled(store.getState()).kjv).toBeTruthy(),
    PATIENCE,
  );
  const monthDay = localDate(Date.now()).slice(5);
  const {data} = await axios(
    `${server.address}/daily/${monthDay}?translationId=kjv`,
  );

  const cut = jest
    .spyOn(require('../../data/api/daily'), 'fetchDay')
    .mockRejectedValue(new AppError('offline'));
  act(() => store.dispatch(defaultTranslationChosen('kjv')));
  await waitFor(
    () => expect(selectDailyErrorCode(store.getState())).toBe('offline'),
    PATIENCE,
  );
  expect(screen.getByTestId('todayPage.verse')).toHaveTextContent(
    data.verseText,
  );
  cut.mockRestore();
});
