import {View} from 'react-native';
import {Icon, useTheme} from 'react-native-paper';

/** A Material icon that screen readers pass over. */
export default function Glyph(props) {
  const {color, name, size = 24} = props;
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Icon
        allowFontScaling={false}
        color={color ?? colors.link}
        size={size}
        source={name}
      />
    </View>
  );
}
