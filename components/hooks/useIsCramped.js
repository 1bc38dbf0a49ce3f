import {useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';

import {FONT_SCALE} from '../../styles/fontScale';

// A 360 dp phone reaches this at about 140% text.
const LEAST_ROOMY_WIDTH = 260;

function watchWindow(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function isCramped() {
  const {fontScale, width} = Dimensions.get('window');
  return width / (fontScale * FONT_SCALE) < LEAST_ROOMY_WIDTH;
}

/** Whether the text is so large for the window that extras must give way. */
export default function useIsCramped() {
  return useSyncExternalStore(watchWindow, isCramped);
}
