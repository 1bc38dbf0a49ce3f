import {Text, useTheme} from 'react-native-paper';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import SerifText from '../../components/text/SerifText';

/** A prayer or a reading under its heading; the children follow the text. */
export default function ProseCard(props) {
  const {children, heading, testID, text} = props;
  const {colors} = useTheme();
  const {locale} = useStrings();
  return (
    <SurfaceCard testID={testID}>
      <Text
        aria-level={2}
        role="heading"
        style={{color: colors.link}}
        variant="titleMedium">
        {heading}
      </Text>
      {text.split(/\n{2,}/).map((paragraph, index) => (
        <SerifText key={index} locale={locale} selectable>
          {paragraph}
        </SerifText>
      ))}
      {children}
    </SurfaceCard>
  );
}
