import childProcess from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {join} from 'node:path';

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

// First, since it gives the app the test server's address.
import {
  PATIENCE,
  renderApp,
  startStore,
  subscribe,
  withServer,
} from '../support/app/renderApp';
import {
  chaptersDropped,
  chaptersWanted,
  selectAudioDownloads,
} from '../../data/store/audio/downloads';
import * as files from '../support/app/filesStandIn';
import {video} from '../support/app/videoStandIn';
import {sampleMp3, writeFiles} from '../support/audioSample';

const JOHN_10 = {translationId: 'ylt', book: 43, chapter: 10};
const RECORDING = sampleMp3(300).fill(7, 700_000, 700_050);
const FOLDER = join(files.DocumentDirectoryPath, 'audio');

// The server makes its data folder under TMPDIR, where recordings can be added.
const TMPDIR = join(files.DocumentDirectoryPath, 'server');
beforeAll(() => {
  const {spawn} = childProcess;
  mkdirSync(TMPDIR, {recursive: true});
  jest
    .spyOn(childProcess, 'spawn')
    .mockImplementationOnce((command, args, options) =>
      spawn(command, args, {...options, env: {...process.env, TMPDIR}}),
    );
});
const server = withServer();

beforeAll(() =>
  writeFiles(join(TMPDIR, readdirSync(TMPDIR)[0], 'media/audio/ylt'), {
    '43_010.mp3': RECORDING,
    '43_011.mp3': sampleMp3(60),
  }),
);

afterEach(() => {
  jest.restoreAllMocks();
  files.disk.freeSpace = 1e12;
  rmSync(FOLDER, {recursive: true, force: true});
});

const downloadsOf = (store) => selectAudioDownloads(store.getState());
const stored = () => (existsSync(FOLDER) ? readdirSync(FOLDER) : []);
const until = (check) => waitFor(check, PATIENCE);
const untilSaved = (store) =>
  until(() => expect(downloadsOf(store).saved).toHaveProperty('ylt/43/10'));
const untilProblem = (store, code) =>
  until(() => expect(downloadsOf(store).problems).toEqual({'ylt/43': code}));

/** A store whose download has been held up by `trouble` at its second piece. */
async function downloadWith(trouble) {
  const {downloadFile} = files;
  const transfers = jest
    .spyOn(files, 'downloadFile')
    .mockImplementation((options) => {
      if (options.headers.Range.startsWith('bytes=0-')) {
        return downloadFile(options);
      }
      trouble?.();
      return {promise: Promise.reject(new Error('The transfer broke off.'))};
    });
  const store = await startStore();
  await subscribe(store);
  store.dispatch(chaptersWanted([JOHN_10]));
  return {store, transfers};
}

test('a download goes on from its last piece after a restart', async () => {
  const {store, transfers} = await downloadWith();
  await untilProblem(store, 'offline');
  store.stop();
  transfers.mockRestore();

  const resumed = jest.spyOn(files, 'downloadFile');
  await untilSaved(await startStore());
  expect(resumed.mock.calls.map(([{headers}]) => headers.Range)).toEqual([
    'bytes=524288-1048575',
    `bytes=1048576-${RECORDING.length - 1}`,
  ]);
  expect(stored()).toHaveLength(1);
  expect(readFileSync(join(FOLDER, stored()[0])).equals(RECORDING)).toBe(true);
});

test('a full disk is named, and leaves no partial file', async () => {
  const {store} = await downloadWith(() => (files.disk.freeSpace = 1000));
  await untilProblem(store, 'low_storage');
  expect(stored()).toEqual([]);
});

test('cancelling deletes the partial file', async () => {
  const {store, transfers} = await downloadWith();
  await untilProblem(store, 'offline');
  expect(stored()).toContainEqual(expect.stringMatching(/\.part$/));
  transfers.mockClear();
  store.dispatch(chaptersDropped([JOHN_10]));
  await until(() => expect(stored()).toEqual([]));
  expect(transfers).not.toHaveBeenCalled();
});

async function untilPlaying(count) {
  await until(() => expect(video.loaded).toHaveLength(count));
  await until(() => expect(video.view.isPlaying).toBe(true));
  return video.loaded.at(-1);
}

const playToEnd = () => act(async () => video.view.advance(Infinity));

test('plays the download, then streams the next chapter, then stops', async () => {
  let session;
  await renderApp('bible/ylt/43/10', {
    async prepare(store) {
      session = await subscribe(store);
      store.dispatch(chaptersWanted([JOHN_10]));
      await untilSaved(store);
    },
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Play'}, PATIENCE));
  expect(await untilPlaying(1)).toMatchObject({
    uri: `file://${join(FOLDER, stored()[0])}`,
    metadata: {title: 'John 10'},
  });

  const lockScreen = (isPlaying) =>
    act(async () => video.view.setPaused(!isPlaying));
  await lockScreen(false);
  expect(screen.getByRole('button', {name: 'Play'})).toBeTruthy();
  await lockScreen(true);
  expect(screen.getByRole('button', {name: 'Pause'})).toBeTruthy();

  await playToEnd();
  expect(await untilPlaying(2)).toMatchObject({
    uri: `${server.address}/media/audio/ylt/43/11`,
    headers: {Authorization: `Bearer ${session.token}`},
  });

  await playToEnd();
  await screen.findByRole('button', {name: 'Play'}, PATIENCE);
  expect(video.loaded).toHaveLength(2);
});
