import {nextChapter, previousChapter} from '../bible/books.js';
import {findTranslation} from '../bible/translations.js';
import {chapterRange} from '../bible/verseIds.js';
import {formatReference} from '../references/format.js';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 2];
export const SKIP_SECONDS = 15;

/** The next chapter for 1, the previous for -1; null at the Bible's ends. */
export function chapterBeside(place, direction) {
  const beside = direction > 0 ? nextChapter(place) : previousChapter(place);
  return beside && {translationId: place.translationId, ...beside};
}

/** "Psalm 23", in the translation's language. */
export const chapterTitle = ({translationId, book, chapter}) =>
  formatReference(
    [chapterRange(book, chapter)],
    findTranslation(translationId).locale,
  );

/** "4:07" */
export function formatClock(seconds) {
  const rest = String(Math.floor(seconds % 60)).padStart(2, '0');
  return `${Math.floor(seconds / 60)}:${rest}`;
}
