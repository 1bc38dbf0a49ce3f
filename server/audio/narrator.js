import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import {delimiter, dirname, join} from 'node:path';
import {Worker} from 'node:worker_threads';

import pLimit from 'p-limit';

import {chapterTitle} from '../../logic/audio/playback.js';
import {readVerses} from '../../logic/bible/reading.js';
import {chapterRange} from '../../logic/bible/verseIds.js';
import {ApiError} from '../errors.js';
import {stemOf} from './recordings.js';

const VOICES = {bsb: 'en-us', web: 'en-us', kjv: 'en-gb', rv1909: 'es-419'};
const AT_ONCE = 2;
const MAX_WAITING = 8;
// About three minutes of speech. Psalm 119, the longest chapter, makes four.
const PART_CHARACTERS = 3300;
const LONG_CHARACTERS = 2 * PART_CHARACTERS;
const WORKER = new URL('./narrationWorker.js', import.meta.url);
const PROGRAM = process.platform === 'win32' ? 'espeak-ng.exe' : 'espeak-ng';

const findProgram = (searchPath) =>
  searchPath
    .split(delimiter)
    .filter(Boolean)
    .map((folder) => join(folder, PROGRAM))
    .find(existsSync);

async function scriptOf(bible, place) {
  const range = chapterRange(place.book, place.chapter);
  const verses = await readVerses(bible, range);
  // espeak-ng would spell out some capitals, and reads [[...]] as phonemes.
  const lines = verses.map(({text}) =>
    text
      .replace(/[[\]]/g, '')
      .replace(/(?<=\p{Lu})\p{Lu}+/gu, (capitals) => capitals.toLowerCase()),
  );
  return [`${chapterTitle(place)}.\n`, ...lines].join('\n');
}

/** The text in parts of about equal length, divided between its lines. */
function partsOf(text) {
  const count = Math.ceil(text.length / PART_CHARACTERS);
  const parts = Array(count).fill('');
  let done = 0;
  for (const line of text.split(/(?<=\n)/)) {
    parts[Math.floor((done * count) / text.length)] += line;
    done += line.length;
  }
  return parts.filter(Boolean);
}

/** Parts are spoken side by side; MP3 frames can be joined end to end. */
const speak = (speech) =>
  Promise.all(
    partsOf(speech.text).map(async (text) => {
      const isLong = speech.text.length > LONG_CHARACTERS;
      const workerData = {...speech, text, isLong};
      const worker = new Worker(WORKER, {workerData, execArgv: []});
      const [frames] = await once(worker, 'message');
      return frames;
    }),
  );

async function speakInto(path, speech) {
  const partial = `${path}.${randomUUID()}.part`;
  try {
    await mkdir(dirname(path), {recursive: true});
    await writeFile(partial, await speak(speech));
    await rename(partial, path);
  } catch (cause) {
    await rm(partial, {force: true});
    const message = "The server couldn't narrate this chapter.";
    throw Object.assign(new ApiError(503, 'narration_failed', message), {
      cause,
    });
  }
}

/** Reads chapters aloud with espeak-ng, once each, and keeps the files. */
export function createNarrator({bibles, settings}) {
  const program =
    settings.NARRATION === 'on' && findProgram(process.env.PATH ?? '');
  const limit = pLimit(AT_ONCE);
  const underWay = new Map();

  function begin(path, speech) {
    if (limit.pendingCount >= MAX_WAITING) {
      const message = 'Many chapters are being narrated. Try again shortly.';
      throw new ApiError(503, 'server_busy', message);
    }
    const done = limit(speakInto, path, speech);
    underWay.set(
      path,
      done.finally(() => underWay.delete(path)),
    );
  }

  return {
    narrates: (id) => Boolean(program && VOICES[id] && bibles.has(id)),

    /** The path of the chapter's narration. */
    async narrate(place) {
      const {translationId: id} = place;
      const text = await scriptOf(bibles.open(id), place);
      // Named by its words, so a corrected text is narrated afresh.
      const words = createHash('sha256').update(text).digest('hex');
      const name = `${stemOf(place)}-${words.slice(0, 8)}.mp3`;
      const path = join(settings.DATA_DIR, 'media', 'narration', id, name);
      if (!underWay.has(path) && !existsSync(path)) {
        begin(path, {program, voice: VOICES[id], text});
      }
      await underWay.get(path);
      return path;
    },

    settle: () => Promise.allSettled(underWay.values()),
  };
}
