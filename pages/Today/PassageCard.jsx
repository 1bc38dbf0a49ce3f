import {Text, useTheme} from 'react-native-paper';

import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import SurfaceCard from '../../components/layout/SurfaceCard';
import SerifText from '../../components/text/SerifText';
import {findTranslation} from '../../logic/bible/translations';
import {fromWire} from '../../logic/references/wire';

/** The whole passage around the day's verse, in the reader's own Bible. */
export default function PassageCard(props) {
  const {day} = props;
  const labelOf = useReferenceLabel();
  const {colors} = useTheme();
  const {locale} = findTranslation(day.translationId);
  return (
    <SurfaceCard testID="devotionalPage.passage">
      <Text aria-level={2} role="heading" variant="titleLarge">
        {labelOf(fromWire(day.passageRef), day.translationId)}
      </Text>
      {day.passage.map(({verse, endVerse, text}, index) => (
        <SerifText key={index} locale={locale} selectable>
          <Text style={{color: colors.link}} variant="labelMedium">
            {endVerse ? `${verse}-${endVerse}  ` : `${verse}  `}
          </Text>
          {text}
        </SerifText>
      ))}
    </SurfaceCard>
  );
}
