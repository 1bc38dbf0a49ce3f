import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {TOUCH_TARGET} from '../../styles/metrics';
import Glyph from '../text/Glyph';

function IconAction(props) {
  const {color, disabled, icon, label, size, style, ...rest} = props;
  return (
    <TouchableRipple
      aria-label={label}
      borderless
      disabled={disabled}
      role="button"
      {...rest}
      style={[styles.button, disabled && styles.disabled, style]}>
      <Glyph color={color} name={icon} size={size} />
    </TouchableRipple>
  );
}

export default memo(IconAction);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: TOUCH_TARGET,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  disabled: {opacity: 0.35},
});
