import {Text, useTheme} from 'react-native-paper';

/** Quiet text: credits, hints and dates. */
export default function Caption(props) {
  const {style, ...textProps} = props;
  const {colors} = useTheme();
  return (
    <Text
      variant="bodyMedium"
      {...textProps}
      style={[{color: colors.softInk}, style]}
    />
  );
}
