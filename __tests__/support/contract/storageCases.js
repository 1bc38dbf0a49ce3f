import * as audioFiles from '../../../data/device/audioFiles';
import * as bibleFiles from '../../../data/device/bibleFiles';
import {searchBible} from '../../../data/device/bibleSearch';
import * as keychain from '../../../data/device/keychain';
import {openDatabase, removeDatabase} from '../../../data/device/sqlite';
import {abortedSignal, liveSignal, outcomeOf} from './outcomes';

const WRONG_HASH = '0'.repeat(64);

const download = (name, offer) =>
  bibleFiles.downloadBibleFile(name, {
    signal: liveSignal(),
    onProgress() {},
    ...offer,
  });

export const receive = (name, {url, sizeBytes}, start, end, signal) =>
  audioFiles.receivePiece(
    name,
    {
      request: {url, headers: {Range: `bytes=${start}-${end - 1}`}},
      start,
      bytesLeft: sizeBytes - start,
    },
    signal ?? liveSignal(),
  );

export default {
  sqlite: {
    'keeps values and their types': {
      async run() {
        const writer = await openDatabase('types.db');
        await writer.batch([
          ['CREATE TABLE kept (value)'],
          ['INSERT INTO kept VALUES (?), (?), (?), (?)', [7, 0.5, '🙏é', null]],
          ['INSERT INTO kept VALUES (?)', [1_800_000_000_000]],
          ["INSERT INTO kept VALUES (x'01ff')", []],
        ]);
        await writer.close();
        const reader = await openDatabase('types.db');
        const rows = await reader.all('SELECT value FROM kept');
        const bytes = [...new Uint8Array(rows.pop().value)];
        const [whole] = await reader.all('SELECT typeof(?) AS type', [7]);
        return [...rows.map(({value}) => value), bytes, whole.type];
      },
      gives: [7, 0.5, '🙏é', null, 1_800_000_000_000, [1, 255], 'integer'],
    },
    'a removed database opens empty': {
      async run() {
        const before = await openDatabase('removed.db');
        await before.all('CREATE TABLE gone (id)');
        await before.close();
        await removeDatabase('removed.db');
        const after = await openDatabase('removed.db');
        return after.all('SELECT name FROM sqlite_master');
      },
      gives: [],
    },
    'stores all of a batch or none': {
      async run() {
        const database = await openDatabase('batch.db');
        await database.all('CREATE TABLE once (id PRIMARY KEY)');
        const insert = ['INSERT INTO once VALUES (?)', [1]];
        return [
          await outcomeOf(database.batch([insert, insert])),
          await database.all('SELECT * FROM once'),
          await outcomeOf(database.all('SELECT * FROM absent')),
        ];
      },
      gives: ['storage_failed', [], 'storage_failed'],
    },
  },

  bibleFiles: {
    'a download is listed, read-only, and can be removed': {
      async run({bible}) {
        await download('a.bible', bible);
        const listed = await bibleFiles.listBibleFiles();
        const database = await bibleFiles.openBibleFile('a.bible');
        const rows = await database.all('SELECT text FROM verses');
        const write = await outcomeOf(database.all('DELETE FROM verses'));
        await database.close();
        await bibleFiles.removeBibleFile('a.bible');
        await bibleFiles.removeBibleFile('a.bible');
        return [listed, rows, write, await bibleFiles.listBibleFiles()];
      },
      gives: [['a.bible'], [{text: '태초에 하나님이'}], 'storage_failed', []],
    },
    'a download that fails says why, and stores nothing': {
      async run({bible}) {
        const tried = (fault) =>
          outcomeOf(download('b.bible', {...bible, ...fault}));
        return [
          await tried({sha256: WRONG_HASH}),
          await tried({url: `${bible.url}?gone`}),
          await tried({url: `${bible.url}?cut`}),
          await tried({signal: abortedSignal()}),
          await outcomeOf(bibleFiles.openBibleFile('b.bible')),
          await bibleFiles.listBibleFiles(),
        ];
      },
      gives: [
        'download_damaged',
        'download_failed',
        'offline',
        'offline',
        'storage_failed',
        [],
      ],
    },
  },

  bibleSearch: {
    'finds words in a download': {
      async run({bible}) {
        await download('c.bible', bible);
        const database = await bibleFiles.openBibleFile('c.bible');
        const search = (query) =>
          searchBible(database, 'krv', query, {offset: 0, limit: 5});
        const [found, absent] = [
          await search('하나님이'),
          await search('목자'),
        ];
        await database.close();
        await bibleFiles.removeBibleFile('c.bible');
        return [
          found.results.map(({verse, matches}) => [verse, matches]),
          absent.total,
        ];
      },
      gives: [[[1, [[4, 8]]]], 0],
    },
  },

  audioFiles: {
    'a file grows by pieces, and has a source only when whole': {
      async run({audio}) {
        const state = async () => [
          await audioFiles.receivedBytes('a.mp3'),
          await audioFiles.listAudioFiles(),
          Boolean(await audioFiles.storedSource('a.mp3')),
        ];
        await receive('a.mp3', audio, 0, 1000);
        const begun = await state();
        await receive('a.mp3', audio, 1000, audio.sizeBytes);
        await audioFiles.completeAudioFile('a.mp3', audio.sha256);
        await audioFiles.removeAudioFile('a.mp3.part');
        const whole = await state();
        await audioFiles.removeAudioFile('a.mp3');
        return [begun, whole, await state()];
      },
      gives: [
        [1000, ['a.mp3.part'], false],
        [0, ['a.mp3'], true],
        [0, [], false],
      ],
    },
    'a piece that fails says why, and adds nothing': {
      async run({audio}) {
        const tried = (query, signal) =>
          outcomeOf(
            receive('b.mp3', {...audio, url: audio.url + query}, 9, 99, signal),
          );
        await receive('b.mp3', audio, 0, 9);
        const outcomes = [
          await tried('?gone'),
          await tried('?cut'),
          await tried('', abortedSignal()),
          await outcomeOf(audioFiles.completeAudioFile('b.mp3', audio.sha256)),
          await audioFiles.receivedBytes('b.mp3'),
        ];
        await audioFiles.removeAudioFile('b.mp3.part');
        return outcomes;
      },
      gives: ['download_failed', 'offline', 'offline', 'download_damaged', 9],
    },
  },

  keychain: {
    'holds the latest token until it is forgotten': {
      async run() {
        const before = await keychain.readToken();
        await keychain.storeToken('first');
        await keychain.storeToken('second');
        const held = await keychain.readToken();
        await keychain.forgetToken();
        return [before, held, await keychain.readToken()];
      },
      gives: [null, 'second', null],
    },
  },
};
