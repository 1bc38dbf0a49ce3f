import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import useLoad from '../../components/hooks/useLoad';
import {loadVerses} from '../../data/store/scripture';
import {kjvVerseCount} from '../../logic/bible/books';
import {fromKjv} from '../../logic/bible/numbering';
import {joinVerses} from '../../logic/bible/selection';
import {rangesOverlap, verseId, verseRange} from '../../logic/bible/verseIds';

const rangeOf = ({book, chapter, verse, endVerse = verse}) =>
  verseRange(verseId(book, chapter, verse), verseId(book, chapter, endVerse));

/**
 * Gives `textOf(range)` for the KJV verses of a chapter, empty while they can't
 * be had. They load together, so that no row grows as the list scrolls.
 */
export default function useChapterText({translationId, book, chapter}) {
  const dispatch = useDispatch();
  const {data: verses} = useLoad(
    useCallback(() => {
      const endVerse = kjvVerseCount(book, chapter);
      const whole = rangeOf({book, chapter, verse: 1, endVerse});
      return dispatch(loadVerses(translationId, fromKjv(translationId, whole)));
    }, [dispatch, translationId, book, chapter]),
  );

  return useCallback(
    (range) => {
      const own = fromKjv(translationId, range);
      const found = verses?.filter((verse) =>
        rangesOverlap(rangeOf(verse), own),
      );
      return found?.length ? joinVerses(found, translationId) : '';
    },
    [translationId, verses],
  );
}
