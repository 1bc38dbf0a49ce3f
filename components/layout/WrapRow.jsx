import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/metrics';

/** Controls side by side, going on to a new line when the text is large. */
export default function WrapRow(props) {
  const {style, ...viewProps} = props;
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING * 0.8,
  },
});
