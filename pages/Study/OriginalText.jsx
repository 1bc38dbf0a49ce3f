import {StyleSheet} from 'react-native';

import SerifText from '../../components/text/SerifText';
import {SCRIPTURE_FONTS} from '../../styles/metrics';

/** Hebrew from right to left, or Greek, in a font that has all its marks. */
export default function OriginalText(props) {
  const {isHebrew, size, style, ...textProps} = props;
  return (
    <SerifText
      locale={isHebrew ? 'he' : 'grc'}
      size={isHebrew ? size * 1.2 : size}
      {...textProps}
      style={[isHebrew && styles.hebrew, style]}
    />
  );
}

const styles = StyleSheet.create({
  hebrew: {
    fontFamily: SCRIPTURE_FONTS.hebrew,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
});
