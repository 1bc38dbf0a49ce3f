import {Text, useTheme} from 'react-native-paper';

import {FONT_SCALE} from '../../styles/fontScale';

// Large type grows less than body text, or one word would outgrow the screen.
const LARGEST_SIZE = 34;
const LINE_HEIGHT = 1.27;

/** A heading for a bar, a sheet or a page. */
export default function Headline(props) {
  const {level = 2, style, variant = 'titleLarge', ...textProps} = props;
  const {fontSize} = useTheme().fonts[variant];
  const size = Math.min(fontSize, LARGEST_SIZE);
  return (
    <Text
      aria-level={level}
      maxFontSizeMultiplier={LARGEST_SIZE / (fontSize / FONT_SCALE)}
      role="heading"
      variant={variant}
      {...textProps}
      style={[{fontSize: size, lineHeight: size * LINE_HEIGHT}, style]}
    />
  );
}
