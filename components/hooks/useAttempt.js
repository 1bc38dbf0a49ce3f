import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {toastShown} from '../../data/store/appStatus';
import {errorKey} from './useStrings';

/** `attempt(work, doneKey?)` toasts how it went, and gives true on success. */
export default function useAttempt() {
  const dispatch = useDispatch();
  return useCallback(
    async (work, doneKey) => {
      try {
        await work();
      } catch (error) {
        dispatch(toastShown(errorKey(error)));
        return false;
      }
      if (doneKey) {
        dispatch(toastShown(doneKey));
      }
      return true;
    },
    [dispatch],
  );
}
