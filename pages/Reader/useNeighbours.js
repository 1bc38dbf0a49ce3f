import {startTransition, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {loadChapter} from '../../data/store/scripture';
import {nextChapter, previousChapter} from '../../logic/bible/books';

// The chapter in view is drawn first.
const DELAY_MS = 150;

/**
 * `[{place, text}]` of the chapters before and after. Just after a turn they are
 * still those of the chapter that was left.
 */
export default function useNeighbours({translationId, book, chapter}, text) {
  const dispatch = useDispatch();
  const [neighbours, setNeighbours] = useState([]);

  useEffect(() => {
    let isCurrent = true;
    async function load(step) {
      const place = {translationId, ...step({book, chapter})};
      // A failure shows if the reader turns there.
      const loaded =
        place.book && (await dispatch(loadChapter(place)).catch(() => null));
      return loaded ? [{place, text: loaded}] : [];
    }
    const timer = setTimeout(async () => {
      const found = await Promise.all([nextChapter, previousChapter].map(load));
      if (isCurrent) {
        startTransition(() => setNeighbours(found.flat()));
      }
    }, DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
    // A new `text` for the same chapter means that the Bible's file has changed.
  }, [dispatch, translationId, book, chapter, text]);

  return neighbours;
}
