import {useWindowDimensions} from 'react-native';

import {FONT_SCALE} from '../../styles/fontScale';

const ROOMY_WIDTH = 260;

/** Whether the text is so large for the window that fixed bars crowd the page. */
export default function useIsCramped() {
  const {fontScale, width} = useWindowDimensions();
  return width / (fontScale * FONT_SCALE) < ROOMY_WIDTH;
}
