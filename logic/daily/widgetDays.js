import {fromKjv} from '../bible/numbering.js';
import {chapterKey, placeOfRange} from '../bible/places.js';
import {formatReference} from '../references/format.js';
import {fromWire} from '../references/wire.js';

/** What the widgets show for each of `{date: day}`, and where a tap leads. */
export const widgetDays = (days, locale) =>
  Object.entries(days).map(([date, {translationId, verseRef, verseText}]) => {
    const range = fromKjv(translationId, fromWire(verseRef));
    const place = placeOfRange(translationId, range);
    const until = place.endVerse ? `&endVerse=${place.endVerse}` : '';
    return {
      date,
      reference: formatReference([range], locale),
      text: verseText,
      link: `/verse/${chapterKey(place)}?verse=${place.verse}${until}`,
    };
  });
