import {useWindowDimensions} from 'react-native';

import {FONT_SCALE} from '../../styles/fontScale';

// A 360 dp phone reaches this at about 140% text.
const LEAST_ROOMY_WIDTH = 260;

/** Whether the text is so large for the window that extras must give way. */
export default function useIsCramped() {
  const {fontScale, width} = useWindowDimensions();
  return width / (fontScale * FONT_SCALE) < LEAST_ROOMY_WIDTH;
}
