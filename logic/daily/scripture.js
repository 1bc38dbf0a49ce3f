import {fromKjv} from '../bible/numbering.js';
import {joinVerses} from '../bible/selection.js';

/**
 * A day's verse and passage, both KJV ranges, in the words of a translation.
 * `read(range)` gives the verses of a range in that translation's numbering.
 */
export async function scriptureOfDay({verse, passage}, translationId, read) {
  const inTranslation = (range) => read(fromKjv(translationId, range));
  return {
    translationId,
    verseText: joinVerses(await inTranslation(verse), translationId),
    passage: await inTranslation(passage),
  };
}
