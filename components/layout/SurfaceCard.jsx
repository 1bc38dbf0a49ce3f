import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';

import {RADIUS, SPACING} from '../../styles/metrics';

/** An off-white card. `flush` drops the padding, for rows and pictures. */
export default function SurfaceCard(props) {
  const {children, flush, label, onPress, style, testID} = props;
  const {colors} = useTheme();
  const surface = {
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  };
  const body = <View style={!flush && styles.padded}>{children}</View>;

  return (
    <View style={[styles.card, surface, style]} testID={testID}>
      {onPress ? (
        <TouchableRipple aria-label={label} onPress={onPress} role="button">
          {body}
        </TouchableRipple>
      ) : (
        body
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS, overflow: 'hidden'},
  padded: {gap: SPACING, padding: SPACING * 1.5},
});
