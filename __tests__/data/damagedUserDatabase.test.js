import {readFileSync, writeFileSync} from 'node:fs';

import {waitFor} from '@testing-library/react-native';

import {DocumentDirectoryPath} from '../support/app/filesStandIn';
import {
  PATIENCE,
  startStore,
  subscribe,
  withServer,
} from '../support/app/renderApp';
import {readLatestMarks} from '../../data/database/marks';
import {selectToast} from '../../data/store/appStatus';
import {saveMarks} from '../../data/store/marks';
import {selectUnsyncedCount} from '../../data/store/sync';
import {noteReference} from '../../logic/marks/editing';

const USER_FILE = `${DocumentDirectoryPath}/databases/user.db`;
const PAGE_SIZE = 4096;

withServer();

const note = (noteText) => ({
  kind: 'note',
  translationId: 'kjv',
  verseRef: noteReference('kjv', [{start: 43_010_011, end: 43_010_011}]),
  color: null,
  noteText,
  deleted: false,
});
const notes = async () =>
  (await readLatestMarks(null, 9)).map(({noteText}) => noteText).sort();

/** Overwrites all from `start` on, and tells SQLite that the file has changed. */
function damageFrom(start) {
  const bytes = readFileSync(USER_FILE);
  bytes[27] += 1;
  writeFileSync(USER_FILE, bytes.fill(7, start));
}

test("a guest's marks come back when the whole file is damaged", async () => {
  const store = await startStore();
  await store.dispatch(saveMarks([note('Kept by a guest')]));
  damageFrom(0);

  await expect(notes()).rejects.toMatchObject({code: 'storage_damaged'});
  await waitFor(() => expect(selectToast(store.getState())).not.toBeNull());
  expect(selectToast(store.getState()).key).toBe('syncStatus.repaired');
  expect(await notes()).toEqual(['Kept by a guest']);
});

test('synced marks, and one saved into damaged pages, come back', async () => {
  const store = await startStore();
  await subscribe(store);
  await store.dispatch(saveMarks([note('Synced')]));
  await waitFor(
    () => expect(selectUnsyncedCount(store.getState())).toBe(0),
    PATIENCE,
  );
  const before = await notes();
  damageFrom(PAGE_SIZE);

  await store.dispatch(saveMarks([note('Unlucky')])).catch(() => {});
  await waitFor(
    async () => expect(await notes()).toEqual([...before, 'Unlucky']),
    PATIENCE,
  );
  expect(before).toContain('Synced');
});
