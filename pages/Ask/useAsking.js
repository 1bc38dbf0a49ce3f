import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';

import useAiConsent from '../../components/ai/useAiConsent';
import {fetchAskStatus, postQuestion} from '../../data/api/ask';
import {answerReceived, remainingLearnt} from '../../data/store/ask';
import {selectEntitlement, selectIsSignedIn} from '../../data/store/session';
import {selectSettings} from '../../data/store/settings';
import {AppError} from '../../logic/AppError';

/** To the reader, a slow or refusing model is one more server out of reach. */
const UNREACHABLE = ['model_timeout', 'model_busy'];

const asShown = (error) =>
  UNREACHABLE.includes(error.code) ? new AppError('offline') : error;

/** Keeps today's count true after signing in, subscribing or coming back. */
function useRemainingCount() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isSignedIn = useSelector(selectIsSignedIn);
  const {expiresAt} = useSelector(selectEntitlement);

  useEffect(() => {
    const abort = new AbortController();
    if (isFocused && isSignedIn) {
      fetchAskStatus(abort.signal).then(
        ({remaining}) => dispatch(remainingLearnt(remaining)),
        // Asking will say what is wrong.
        () => {},
      );
    }
    return () => abort.abort();
  }, [dispatch, expiresAt, isFocused, isSignedIn]);
}

/** One cancellable run at a time. `run` is `{waiting}`, `{error}` or `{unanswered}`. */
export default function useAsking() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const {expiresAt} = useSelector(selectEntitlement);
  const {defaultTranslationId, uiLanguage} = useSelector(selectSettings);
  const {hasConsent, consentPopup} = useAiConsent();
  const [run, setRun] = useState({});
  const abort = useRef(null);
  // Asking the same again reuses the id, so a lost reply isn't counted twice.
  const lastSent = useRef({});
  useRemainingCount();

  const cancel = useCallback(() => {
    abort.current?.abort();
    setRun({});
  }, []);
  // Signing in or subscribing clears the refusal that asked for it.
  useEffect(() => cancel, [cancel, expiresAt, isSignedIn]);

  async function send(question, signal) {
    if (!isSignedIn) {
      throw new AppError('sign_in_required');
    }
    if (!(await hasConsent(signal))) {
      return {};
    }
    if (lastSent.current.question !== question) {
      lastSent.current = {question, requestId: uuid.v4()};
    }
    const {remaining, ...answer} = await postQuestion(
      {
        ...lastSent.current,
        language: uiLanguage,
        translationId: defaultTranslationId,
      },
      signal,
    );
    lastSent.current = {};
    dispatch(remainingLearnt(remaining));
    if (answer.answer === null) {
      return {unanswered: true};
    }
    dispatch(answerReceived(answer));
    navigation.navigate('Answer', {id: answer.id});
    return {};
  }

  async function ask(question) {
    abort.current?.abort();
    abort.current = new AbortController();
    const {signal} = abort.current;
    setRun({waiting: true});
    const outcome = await send(question, signal).catch((error) => ({
      error: asShown(error),
    }));
    if (!signal.aborted) {
      setRun(outcome);
    }
  }

  return {ask, cancel, consentPopup, run};
}
