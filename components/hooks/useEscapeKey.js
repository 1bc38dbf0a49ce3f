import {useEffect} from 'react';
import {Platform} from 'react-native';

/** In the browser, calls `onEscape`, while there is one, at the Escape key. */
export default function useEscapeKey(onEscape) {
  useEffect(() => {
    if (Platform.OS !== 'web' || !onEscape) {
      return undefined;
    }
    const listener = ({key}) => key === 'Escape' && onEscape();
    globalThis.addEventListener('keyup', listener);
    return () => globalThis.removeEventListener('keyup', listener);
  }, [onEscape]);
}
