import {createWriteStream, existsSync} from 'node:fs';
import {readFile, rm, stat, writeFile} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';

import axios from 'axios';
import pLimit from 'p-limit';

import {OperatorError} from '../errors.js';
import {isMp3} from './fileFacts.js';

const AT_ONCE = 3;
const TRIES = 3;
const SILENCE_MS = 30_000;
const MAX_FAILURES_IN_A_ROW = 10;
const DISK_FAULTS = ['ENOSPC', 'EDQUOT', 'EACCES', 'EROFS'];

/** Trying again at once wouldn't help. */
class Refusal extends Error {}

// Beside a partial file lies the version of the original that it is part of.
const versionPath = (partial) => `${partial}.version`;

async function discard(partial) {
  await rm(partial, {force: true});
  await rm(versionPath(partial), {force: true});
}

async function resumingHeaders(partial) {
  if (!existsSync(partial) || !existsSync(versionPath(partial))) {
    return {};
  }
  const version = await readFile(versionPath(partial), 'utf8');
  const {size} = await stat(partial);
  return {Range: `bytes=${size}-`, ...(version && {'If-Range': version})};
}

function versionIn({etag, 'last-modified': modified = ''}) {
  return etag && !etag.startsWith('W/') ? etag : modified;
}

async function transfer(url, partial) {
  const {data, headers, request, status} = await axios.get(url, {
    headers: {
      'Accept-Encoding': 'identity',
      ...(await resumingHeaders(partial)),
    },
    responseType: 'stream',
    timeout: SILENCE_MS,
    validateStatus: null,
  });
  if (status !== 200 && status !== 206) {
    data.destroy();
    if (status === 416) {
      await discard(partial);
    }
    const Fault = status === 416 || status >= 500 ? Error : Refusal;
    throw new Fault(`the server answered ${status}`);
  }
  request.setTimeout(SILENCE_MS, () => data.destroy(new Error('no answer')));
  if (status === 200) {
    await discard(partial);
    await writeFile(versionPath(partial), versionIn(headers));
  }
  await pipeline(data, createWriteStream(partial, {flags: 'a'}));
}

async function download(url, partial, triesLeft = TRIES) {
  try {
    await transfer(url, partial);
  } catch (error) {
    if (error instanceof Refusal || triesLeft === 1) {
      throw error;
    }
    await download(url, partial, triesLeft - 1);
  }
}

/**
 * Copies the chapters at `places` from a public recording, continuing partial
 * files, and gives how many it copied. `onChapter` hears of each as
 * `{place, sizeBytes}` or `{place, problem}`.
 */
export async function fetchRecordings(recordings, source, places, onChapter) {
  let copied = 0;
  let failuresInARow = 0;

  async function copy(place) {
    const partial = await recordings.partialPath(place, source.id);
    await download(source.origin + source.pathOf(place), partial);
    const bytes = await readFile(partial);
    try {
      if (!(await isMp3(bytes))) {
        throw new Error('what arrived is not MP3 audio');
      }
      await recordings.adopt(partial, place, 'mp3');
    } finally {
      await discard(partial);
    }
    return bytes.length;
  }

  await pLimit(AT_ONCE).map(places, async (place) => {
    if (failuresInARow >= MAX_FAILURES_IN_A_ROW) {
      return;
    }
    try {
      onChapter({place, sizeBytes: await copy(place)});
      copied++;
      failuresInARow = 0;
    } catch (error) {
      if (DISK_FAULTS.includes(error.code)) {
        throw new OperatorError(
          `${recordings.folder} can't be written (${error.code}).`,
        );
      }
      failuresInARow++;
      onChapter({place, problem: error.message || error.code});
    }
  });
  return copied;
}
