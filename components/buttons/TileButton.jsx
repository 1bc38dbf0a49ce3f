import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import Glyph from '../text/Glyph';

/** An icon above its label, for a row of like actions. */
export default function TileButton(props) {
  const {icon, label, onPress} = props;
  return (
    <TouchableRipple
      aria-label={label}
      borderless
      onPress={onPress}
      role="button"
      style={styles.tile}>
      <View style={styles.content}>
        <Glyph name={icon} />
        <Text style={styles.label} variant="labelMedium">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: 2, padding: SPACING / 2},
  label: {textAlign: 'center'},
  tile: {
    borderRadius: RADIUS,
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
  },
});
