import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import Glyph from '../text/Glyph';

const looksIn = (colors) => ({
  filled: {backgroundColor: colors.accent, ink: colors.onAccent},
  outlined: {borderColor: colors.border, borderWidth: 1, ink: colors.link},
  chosen: {
    backgroundColor: colors.chosen,
    borderColor: colors.link,
    borderWidth: 1,
    boxShadow: `inset 0 0 0 1px ${colors.link}`,
    ink: colors.ink,
  },
  text: {ink: colors.link},
  danger: {borderColor: colors.danger, borderWidth: 1, ink: colors.danger},
});

/** Paper's Button cuts a long label to one line; this one wraps it. */
export default function ActionButton(props) {
  const {busy, disabled, icon, label, look = 'filled', style, ...rest} = props;
  const {ink, ...surface} = looksIn(useTheme().colors)[look];

  return (
    <TouchableRipple
      aria-busy={busy}
      aria-label={label}
      borderless
      disabled={disabled || busy}
      role="button"
      {...rest}
      style={[styles.button, surface, disabled && styles.disabled, style]}>
      <View style={styles.content}>
        {busy && <ActivityIndicator aria-hidden color={ink} />}
        {icon && !busy && <Glyph color={ink} name={icon} size={20} />}
        <Text style={[styles.label, {color: ink}]} variant="titleMedium">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS, maxWidth: '100%'},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING * 0.8,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING * 1.5,
    paddingVertical: SPACING,
  },
  disabled: {opacity: 0.5},
  label: {flexShrink: 1, minWidth: 0, textAlign: 'center'},
});
