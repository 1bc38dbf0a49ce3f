import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import useAiConsent from '../../components/ai/useAiConsent';
import {postPrayerWish} from '../../data/api/prayers';
import {prayerCreated} from '../../data/store/pray/creating';
import {selectIsSignedIn} from '../../data/store/session';
import {selectLocale} from '../../data/store/settings';
import {AppError} from '../../logic/AppError';

/** `create(wish)` asks for consent first. Leaving the screen cancels it. */
export default function useCreating() {
  const dispatch = useDispatch();
  const language = useSelector(selectLocale);
  const isSignedIn = useSelector(selectIsSignedIn);
  const {hasConsent, consentPopup} = useAiConsent();
  const abort = useRef(null);

  useEffect(() => () => abort.current?.abort(), []);

  async function create(wish) {
    if (!isSignedIn) {
      throw new AppError('sign_in_required');
    }
    abort.current = new AbortController();
    const {signal} = abort.current;
    if (await hasConsent(signal)) {
      dispatch(
        prayerCreated(await postPrayerWish({...wish, language}, signal)),
      );
    }
  }

  return {consentPopup, create};
}
