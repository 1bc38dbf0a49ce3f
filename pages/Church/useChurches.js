import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSelector} from 'react-redux';

import useLoad from '../../components/hooks/useLoad';
import {getChurches} from '../../data/api/church';
import {selectIsSignedIn, selectUser} from '../../data/store/session';

/** The user's churches, read again whenever the screen comes into view. */
export default function useChurches() {
  const isFocused = useIsFocused();
  const userId = useSelector((state) =>
    selectIsSignedIn(state) ? selectUser(state).id : null,
  );
  const {error, latest, reload} = useLoad(
    useCallback(
      async () =>
        userId && isFocused ? {...(await getChurches()), userId} : null,
      [isFocused, userId],
    ),
  );
  return {churches: latest?.userId === userId ? latest : null, error, reload};
}
