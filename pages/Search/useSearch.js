import {useCallback, useMemo, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import useAfterPaint from '../../components/hooks/useAfterPaint';
import useLoad from '../../components/hooks/useLoad';
import {selectInstalled} from '../../data/store/downloads';
import {searchScripture} from '../../data/store/scripture';
import {bookName} from '../../logic/bible/bookNames';
import {findTranslation} from '../../logic/bible/translations';

// Each keystroke asks for a first page, of which only the top is seen.
const FIRST_PAGE_SIZE = 15;
const PAGE_SIZE = 50;
// The server is asked only once the typing pauses.
const TYPING_PAUSE_MS = 250;
const NOTHING = {query: '', total: 0, results: []};

const pause = () =>
  new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));

const BOOK_OF_JOHN = 43;

/** A Bible's first search reads its index, which the first keystroke shouldn't wait for. */
function useWarmIndex(translationId, isOnDevice) {
  const dispatch = useDispatch();
  useAfterPaint(
    useCallback(() => {
      if (isOnDevice) {
        const name = bookName(
          BOOK_OF_JOHN,
          findTranslation(translationId).locale,
        );
        dispatch(
          searchScripture(translationId, name, {limit: FIRST_PAGE_SIZE}),
        ).catch(() => {});
      }
    }, [dispatch, isOnDevice, translationId]),
  );
}

/** `search` stays as it is until the results of the new query arrive. */
export default function useSearch(translationId, query, books) {
  const dispatch = useDispatch();
  const isOnDevice = useSelector((state) =>
    Boolean(selectInstalled(state)[translationId]),
  );
  useWarmIndex(translationId, isOnDevice);
  const [more, setMore] = useState({});
  const fetchingMore = useRef(false);

  const fetchPage = useCallback(
    (offset) =>
      dispatch(
        searchScripture(translationId, query, {
          books,
          limit: offset === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE,
          offset,
        }),
      ),
    [dispatch, translationId, query, books],
  );
  const {data, error, latest, loading, reload} = useLoad(
    useCallback(
      async (signal) => {
        if (query !== '' && !isOnDevice) {
          await pause();
        }
        return query === '' || signal.aborted
          ? NOTHING
          : {...(await fetchPage(0)), query, translationId};
      },
      [fetchPage, isOnDevice, query, translationId],
    ),
  );

  const first = (!error && latest) || NOTHING;
  const later = more.after === first ? more : NOTHING;
  const results = useMemo(
    () => [...first.results, ...later.results],
    [first, later],
  );

  const loadMore = useLatestCallback(async () => {
    if (!data || results.length >= data.total || fetchingMore.current) {
      return;
    }
    fetchingMore.current = true;
    try {
      const page = await fetchPage(results.length);
      setMore({after: data, results: [...later.results, ...page.results]});
    } catch (failure) {
      setMore({after: data, results: later.results, error: failure});
    }
    fetchingMore.current = false;
  });

  const isAwaitingServer = loading && query !== '' && !isOnDevice;
  const search = useMemo(
    () => ({
      ...first,
      error,
      isAwaitingServer,
      loadMore,
      moreError: later.error,
      reload,
      results,
    }),
    [first, error, isAwaitingServer, loadMore, later, reload, results],
  );
  return {loading, search};
}
