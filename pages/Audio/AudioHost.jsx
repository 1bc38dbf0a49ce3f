import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {errorKey} from '../../components/hooks/useStrings';
import {PlayerSurface} from '../../data/device/audioPlayer';
import {toastShown} from '../../data/store/appStatus';
import {selectPlayback} from '../../data/store/audio/playback';

/** Holds the player under every screen, and says why it has fallen silent. */
export default function AudioHost() {
  const dispatch = useDispatch();
  const error = useSelector((state) => selectPlayback(state).error);

  useEffect(() => {
    if (error) {
      dispatch(toastShown(errorKey(error)));
    }
  }, [dispatch, error]);

  return <PlayerSurface />;
}
