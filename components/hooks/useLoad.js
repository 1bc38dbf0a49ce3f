import {useCallback, useEffect, useState} from 'react';

import {onReconnect} from '../../data/device/connection';

/**
 * Runs `load` (from useCallback) whenever it changes, ignoring late replies.
 * `data` is the reply to this very `load`; `latest` is the last reply to any,
 * for lists that update in place. What failed offline runs again once online.
 */
export default function useLoad(load) {
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const abort = new AbortController();
    const settle = (result) => {
      if (!abort.signal.aborted) {
        setOutcome((before) => ({
          latest: before.latest,
          ...result,
          load,
          attempt,
        }));
      }
    };
    Promise.resolve(abort.signal)
      .then(load)
      .then(
        (data) => settle({data, latest: data}),
        (error) => settle({error}),
      );
    return () => abort.abort();
  }, [load, attempt]);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const settled = outcome.load === load && outcome.attempt === attempt;
  const error = settled ? outcome.error : undefined;
  useEffect(
    () => (error?.code === 'offline' ? onReconnect(reload) : undefined),
    [error, reload],
  );

  return {
    data: settled ? outcome.data : undefined,
    error,
    latest: outcome.latest,
    loading: !settled,
    reload,
  };
}
