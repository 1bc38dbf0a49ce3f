import {statSync} from 'node:fs';
import {resolve} from 'node:path';

import {InvalidArgumentError} from 'commander';

import {chaptersOf, everyChapter} from '../../logic/audio/coverage.js';
import {
  TRANSLATION_IDS,
  findTranslation,
} from '../../logic/bible/translations.js';
import {chapterRange} from '../../logic/bible/verseIds.js';
import {formatReference} from '../../logic/references/format.js';
import {OperatorError} from '../errors.js';
import {urlSetting} from '../settings.js';
import {placeFile} from './placeFile.js';
import {PUBLIC_RECORDINGS} from './publicRecordings.js';
import {recordingsOf} from './recordings.js';

const ON_OFFER = PUBLIC_RECORDINGS.map(
  ({translationId, id}) => `${translationId} --reader ${id}`,
).join(', ');

const titleOf = ({book, chapter}) =>
  formatReference([chapterRange(book, chapter)], 'en');

const tidied = (text) => text.trim().toLowerCase();

function parseTranslation(text) {
  const translation = findTranslation(tidied(text));
  if (!translation) {
    throw new InvalidArgumentError(`Use one of ${TRANSLATION_IDS.join(', ')}.`);
  }
  return translation;
}

function parseBook(text) {
  const {book, problem} = placeFile([], `${text} 1`, 'en');
  if (problem) {
    throw new InvalidArgumentError("Give a book's name, code or number.");
  }
  return book;
}

function parseOrigin(text) {
  if (!urlSetting('http', 'https').safeParse(text).success) {
    throw new InvalidArgumentError('Give an http:// or https:// address.');
  }
  return text.replace(/\/+$/, '');
}

function chooseSources(translation, reader) {
  const matching = PUBLIC_RECORDINGS.filter(
    ({id, translationId}) =>
      (translation?.id ?? translationId) === translationId &&
      (reader ?? id) === id,
  );
  if (matching.length === 0) {
    throw new OperatorError(
      `The free recordings are: ${ON_OFFER}. "audio import" takes any other.`,
    );
  }
  return matching.filter(
    ({translationId}, index) =>
      translationId !== matching[index - 1]?.translationId,
  );
}

/** Gives how many of the wanted chapters are still missing. */
async function fetchSource(settings, source, wanted) {
  const {fetchRecordings} = await import('./fetchRecordings.js');
  const {translationId, reader, licence, origin} = source;
  const recordings = recordingsOf(settings, translationId);
  const isRecorded = await recordings.scan();
  const missing = wanted.filter((place) => !isRecorded(place));
  let done = wanted.length - missing.length;
  console.log(
    `${translationId}, read by ${reader} (${licence}), from ${origin}: ${done} of ${wanted.length} chapters are here already.`,
  );
  const report = ({place, sizeBytes, problem}) =>
    console.log(
      problem
        ? `${titleOf(place)} failed: ${problem}`
        : `[${++done}/${wanted.length}] ${titleOf(place)}, ${(sizeBytes / 1e6).toFixed(1)} MB`,
    );
  const copied = await fetchRecordings(recordings, source, missing, report);
  return missing.length - copied;
}

function reportImport(entries, dryRun) {
  const unplaced = entries.filter(({problem}) => problem);
  const kept = entries.filter(({isKept}) => isKept);
  const copied = entries.filter(({problem, isKept}) => !problem && !isKept);
  if (dryRun) {
    copied.forEach((entry) => console.log(`${entry.file}: ${titleOf(entry)}`));
  }
  for (const {file, problem} of unplaced) {
    console.log(`Couldn't place ${file}: ${problem}.`);
  }
  if (kept.length > 0) {
    console.log(
      `Already recorded and kept: ${kept.length}. --replace overwrites them.`,
    );
  }
  console.log(
    `${dryRun ? 'Would import' : 'Imported'} ${copied.length} of ${entries.length} files.`,
  );
  if (unplaced.length === entries.length) {
    throw new OperatorError(
      'No chapter was found. Name each file like "John 3.mp3" or "43_003.mp3".',
    );
  }
}

export default function audioCommands(program, {readSettings}) {
  const audio = program.command('audio').description('add audio recordings');

  audio
    .command('fetch')
    .description('copy the free recordings, continuing where it last stopped')
    .argument('[translation]', 'bsb or web; both if left out', parseTranslation)
    .option('--reader <name>', ON_OFFER, tidied)
    .option('--book <book>', 'only this book', parseBook)
    .option('--from <address>', 'a mirror with the same paths', parseOrigin)
    .action(async (translation, {reader, book, from}) => {
      const settings = await readSettings();
      const wanted = book ? chaptersOf(book) : everyChapter();
      let missing = 0;
      for (const source of chooseSources(translation, reader)) {
        const origin = from ?? source.origin;
        missing += await fetchSource(settings, {...source, origin}, wanted);
      }
      if (missing > 0) {
        throw new OperatorError(
          `Chapters still missing: ${missing}. Run the command again to continue.`,
        );
      }
    });

  audio
    .command('import')
    .description('copy a folder that has one file per chapter')
    .argument('<translation>', 'the id of the text read', parseTranslation)
    .argument('<folder>', 'searched with its subfolders')
    .option('--replace', "overwrite a chapter's present recording")
    .option('--dry-run', 'only show where each file would go')
    .action(async ({id, locale}, folder, options) => {
      if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
        throw new OperatorError(`${folder} is not a folder.`);
      }
      const {importRecordings} = await import('./importRecordings.js');
      const entries = await importRecordings(
        recordingsOf(await readSettings(), id),
        resolve(folder),
        {...options, locale},
      );
      reportImport(entries, options.dryRun);
    });
}
