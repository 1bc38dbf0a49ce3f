import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import useLoad from '../../components/hooks/useLoad';
import {fetchItem, selectKept} from '../../data/store/pray/library';
import {selectIsPaid, selectIsSignedIn} from '../../data/store/session';
import {selectLocale} from '../../data/store/settings';

/**
 * A plan, a prayer or a list of them: the device's copy at once, refreshed
 * behind it. `fetch` makes the thunk that gets it, and `mayShow(copy)` can hold
 * a free copy back. `error` is set only when there is nothing to show.
 */
export default function useLibrary(shelf, id, options = {}) {
  const {fetch = fetchItem, mayShow = () => true} = options;
  const dispatch = useDispatch();
  const locale = useSelector(selectLocale);
  const isPaid = useSelector(selectIsPaid);
  const isSignedIn = useSelector(selectIsSignedIn);
  const kept = useSelector((state) => selectKept(state, {shelf, locale, id}));
  const {data, error, reload} = useLoad(
    useCallback(
      () => dispatch(fetch({shelf, locale, id})),
      // Signing in or subscribing may lift a refusal.
      // eslint-disable-next-line react-hooks/exhaustive-deps
      [dispatch, fetch, id, isPaid, isSignedIn, locale, shelf],
    ),
  );

  const isRefused = error?.status === 402 && isSignedIn;
  const isAllowed =
    kept &&
    !isRefused &&
    (isPaid || (kept.freeTier !== false && mayShow(kept)));
  const content = data ?? (isAllowed ? kept : undefined);
  return {content, error: content ? undefined : error, reload};
}
