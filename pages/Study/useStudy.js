import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import useLoad from '../../components/hooks/useLoad';
import {fetchStudy} from '../../data/api/study';
import {cacheStudy, readCachedStudy} from '../../data/database/studyCache';
import {selectIsPaid, selectIsSignedIn} from '../../data/store/session';
import {AppError} from '../../logic/AppError';

const FRESH_FOR_MS = 24 * 60 * 60 * 1000;

// A device without working storage still studies through the server.
const withoutCache = () => null;

async function fetchAndKeep(place) {
  const study = await fetchStudy(place);
  await cacheStudy(study).catch(withoutCache);
  return study;
}

async function loadStudy(place, {isPaid, isSignedIn}) {
  const cached = isPaid && (await readCachedStudy(place).catch(withoutCache));
  if (!cached) {
    if (!isSignedIn) {
      throw new AppError('sign_in_required');
    }
    return fetchAndKeep(place);
  }
  if (isSignedIn && Date.now() - cached.savedAt > FRESH_FOR_MS) {
    // If this fails, the stored copy serves next time too.
    fetchAndKeep(place).catch(() => {});
  }
  return cached.study;
}

/**
 * A chapter's study: the device's copy while the remembered entitlement lasts,
 * else the server's. It loads again after a sign-in or a purchase.
 */
export default function useStudy({translationId, book, chapter}) {
  const isPaid = useSelector(selectIsPaid);
  const isSignedIn = useSelector(selectIsSignedIn);
  return useLoad(
    useCallback(
      () => loadStudy({translationId, book, chapter}, {isPaid, isSignedIn}),
      [translationId, book, chapter, isPaid, isSignedIn],
    ),
  );
}
