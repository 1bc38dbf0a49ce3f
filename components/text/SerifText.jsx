import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {selectSettings} from '../../data/store/settings';
import {scriptureFont} from '../../styles/theme';

/** Scripture, prayers and readings, at the text size that the reader chose. */
export default function SerifText(props) {
  const {locale, size = 17, style, ...textProps} = props;
  const {colors} = useTheme();
  const {textScale} = useSelector(selectSettings);
  return (
    <Text
      lang={locale}
      {...textProps}
      style={[
        scriptureFont(locale, size * textScale),
        {color: colors.ink},
        style,
      ]}
    />
  );
}
