import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The padding that clears a notch or system buttons in landscape. */
export default function useSideInsets() {
  const {left, right} = useSafeAreaInsets();
  return {paddingLeft: left, paddingRight: right};
}
