import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';

import useLoad from '../../components/hooks/useLoad';
import {readDrafts} from '../../data/database/drafts';
import {readEntries, readRecovered} from '../../data/database/journal';
import {selectIsSignedIn} from '../../data/store/session';
import {
  selectHasTriedSync,
  selectRevision,
} from '../../data/store/sync/records';

const PAGE_SIZE = 40;

/** What the journal lists. It follows each save and sync in place. */
export default function useJournal(kind, query) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isFocused = useIsFocused();
  const revision = useSelector(
    (state) =>
      selectRevision(state, 'journal') + selectRevision(state, 'recovered'),
  );

  const awaitsFirstSync = useSelector(
    (state) => selectIsSignedIn(state) && !selectHasTriedSync(state),
  );

  const {error, latest, reload} = useLoad(
    useCallback(async () => {
      const [entries, drafts, recovered] = await Promise.all([
        readEntries({kind, query, limit}),
        readDrafts(),
        readRecovered(1),
      ]);
      const hasRecovered = recovered.length > 0;
      const isFiltered = Boolean(kind || query);
      return {entries, drafts, hasRecovered, isFiltered, revision, isFocused};
    }, [isFocused, kind, limit, query, revision]),
  );

  return {
    ...latest,
    awaitsFirstSync,
    error,
    reload,
    // Doubling keeps the cost of a long scroll in step with its length.
    showMore: () => latest?.entries.length === limit && setLimit(limit * 2),
  };
}
