import {StyleSheet} from 'react-native';

/**
 * A chapter has hundreds of these, and react-native-web's Text sets up layout
 * and touch tracking for each.
 */
export default function InlineText(props) {
  const {onPress, style, suppressHighlighting: _, testID, ...rest} = props;
  const [className, inlineStyle] = StyleSheet([
    onPress && styles.pressable,
    style,
  ]);
  return (
    <span
      {...rest}
      className={className}
      data-testid={testID}
      onClick={onPress}
      style={inlineStyle}
      tabIndex={rest.role ? 0 : undefined}
    />
  );
}

const styles = StyleSheet.create({
  pressable: {cursor: 'pointer'},
});
