import {formatReference} from '../references/format.js';
import {findTranslation} from './translations.js';
import {verseId, verseRange} from './verseIds.js';

const lastNumber = ({verse, endVerse}) => endVerse ?? verse;

/** The chapter's verses that carry any number from `first` to `last`. */
export const versesNumbered = (verses, first, last = first) =>
  verses.filter((entry) => entry.verse <= last && lastNumber(entry) >= first);

/** The verse with that number or, where it is omitted, the one before it. */
export const nearestVerse = (verses, number) =>
  verses.findLast(({verse}) => verse <= number) ?? verses[0];

export const rangeOfVerses = ({book, chapter}, verses) =>
  verseRange(
    verseId(book, chapter, verses[0].verse),
    verseId(book, chapter, lastNumber(verses.at(-1))),
  );

/** Selected verses in Bible order, grouped into unbroken runs. */
function runsOf(verses) {
  const runs = [];
  for (const entry of [...verses].sort((a, b) => a.verse - b.verse)) {
    const run = runs.at(-1);
    if (run && lastNumber(run.at(-1)) + 1 === entry.verse) {
      run.push(entry);
    } else {
      runs.push([entry]);
    }
  }
  return runs;
}

export const rangesOfSelection = (place, verses) =>
  runsOf(verses).map((run) => rangeOfVerses(place, run));

export function joinVerses(verses, translationId) {
  const spacer = findTranslation(translationId).language === 'zh' ? '' : ' ';
  return verses.map(({text}) => text).join(spacer);
}

/** The text that Copy and Share give: the words, then their citation. */
export function quoteSelection(place, verses) {
  const {translationId} = place;
  const {locale, shortName} = findTranslation(translationId);
  const words = runsOf(verses)
    .map((run) => joinVerses(run, translationId))
    .join('\n…\n');
  const reference = formatReference(rangesOfSelection(place, verses), locale);
  return `${words}\n${reference} (${shortName})`;
}
