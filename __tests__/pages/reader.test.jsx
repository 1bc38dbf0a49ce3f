import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {PATIENCE, renderApp, withServer} from '../support/app/renderApp';

withServer();

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', {name}, PATIENCE));
const tapVerse = async (verse) =>
  fireEvent.press(
    (
      await screen.findAllByTestId(`readerPage.verse.${verse}`, {}, PATIENCE)
    )[0],
  );

test('opens John 3 by role and name alone', async () => {
  await renderApp('bible', {settings: {defaultTranslationId: 'kjv'}});
  await press(/choose a book and chapter/);
  await press('John');
  await press('3');
  await screen.findByRole('heading', {name: 'John 3'}, PATIENCE);
  expect(screen.getByText(/a man of the Pharisees/)).toBeOnTheScreen();
});

test('copies verses in Bible order, whatever the order of the taps', async () => {
  await renderApp('bible/kjv/43/3?verse=16');
  for (const verse of [18, 16, 17]) {
    await tapVerse(verse);
  }
  await press('Copy');
  await waitFor(() => expect(Clipboard.setString).toHaveBeenCalled());
  expect(Clipboard.setString.mock.lastCall[0]).toMatch(
    /^For God so loved.*For God sent not.*He that believeth.*\nJohn 3:16-18 \(KJV\)$/,
  );
});
