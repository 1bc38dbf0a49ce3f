import {copyFileSync, mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';

import Database from 'better-sqlite3';

import {RELEASES} from '../support/formatFixtures';

let afterTest;
afterEach(() => afterTest());

/** A newly started app on a phone that holds what a release stored. */
async function phoneWith({pathOf, json}) {
  jest.resetModules();
  const storage = require('@react-native-async-storage/async-storage');
  const files = require('../support/app/filesStandIn');
  const userFile = `${files.DocumentDirectoryPath}/databases/user.db`;
  mkdirSync(dirname(userFile), {recursive: true});
  copyFileSync(pathOf('user.db'), userFile);
  afterTest = files.removeFiles;

  const values = json('storage.json');
  await storage.multiSet(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const postSync = jest.fn();
  jest.doMock('../../data/api/sync', () => ({postSync}));
  return {
    storage,
    values,
    userFile,
    postSync,
    userId: values['state.session.v1'].user.id,
    replica: require('../../data/database/replica').replica,
  };
}

describe.each(RELEASES)('what $release stored', (stored) => {
  test('the user database and the drafts open whole', async () => {
    const {replica, userId} = await phoneWith(stored);
    const {readDrafts} = require('../../data/database/drafts');
    const journal = require('../../data/database/journal');
    const {readLatestMarks} = require('../../data/database/marks');
    const bodies = async (reading) => (await reading).map(({body}) => body);
    const entries = (query) =>
      bodies(journal.readEntries({kind: null, query, limit: 9}));
    await replica.open(userId);

    expect(await entries('')).toEqual([
      'Thank you for this day. 감사합니다',
      'Written offline',
    ]);
    expect(await entries('OFFLINE')).toEqual(['Written offline']);
    expect(await readLatestMarks(null, 9)).toMatchObject([
      {verseRef: 'Psalm 23:1', noteText: 'Noted offline'},
      {verseRef: 'John 10:11', color: 'yellow'},
    ]);
    expect(await bodies(journal.readRecovered(9))).toEqual([
      'An earlier wording',
    ]);
    expect(await bodies(readDrafts())).toEqual(['Half a thought']);
  });

  test('the queue is sent in a form that the server takes', async () => {
    const {replica, userId, postSync} = await phoneWith(stored);
    const {pushedRecordSchemas} = require('../../logic/api/sync');
    postSync.mockRejectedValue(new Error('offline'));
    await replica.open(userId);
    await expect(replica.sync()).rejects.toThrow('offline');

    const [request] = postSync.mock.calls[0];
    const sent = (name) =>
      request[name].map((record) => pushedRecordSchemas[name].parse(record));
    expect(request.cursor).toEqual(expect.any(String));
    expect(sent('journal')).toMatchObject([{body: 'Written offline'}]);
    expect(sent('marks')).toMatchObject([{noteText: 'Noted offline'}]);
    expect(sent('planDays')).toHaveLength(1);
  });

  test('no setting or other kept state falls back to its default', async () => {
    const {values} = await phoneWith(stored);
    const {readStoredState} = require('../../data/store/persistence');
    const {TOPICS} = require('../../data/store/topics');
    const kept = Object.entries(values)
      .filter(([key]) => key.startsWith('state.'))
      .map(([key, value]) => [key.split('.')[1], value]);
    expect(await readStoredState(TOPICS)).toMatchObject(
      Object.fromEntries(kept),
    );
  });
});

test("a newer release's user database is refused, and it and the queue are kept", async () => {
  const {replica, userId, userFile, storage, postSync} = await phoneWith(
    RELEASES[0],
  );
  const database = new Database(userFile);
  database.pragma('user_version = 999');
  database.close();
  const snapshot = async () => [
    readFileSync(userFile, 'base64'),
    await storage.multiGet(await storage.getAllKeys()),
  ];
  const before = await snapshot();

  await replica.open(userId).catch(() => {});
  for (const use of [
    () => replica.ready(),
    () => replica.sync(),
    () => replica.save('journal', [{id: 'new', body: 'Amen'}]),
  ]) {
    await expect(use()).rejects.toMatchObject({code: 'newer_data'});
  }
  expect(postSync).not.toHaveBeenCalled();
  expect(await snapshot()).toEqual(before);
});
