import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Outside the navigator, Back leaves the app unless `onBack` is given. */
export default function useAndroidBack(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
