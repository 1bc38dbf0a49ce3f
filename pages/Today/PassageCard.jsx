import {Text, useTheme} from 'react-native-paper';

import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import Headline from '../../components/layout/Headline';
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
      <Headline>
        {labelOf(fromWire(day.passageRef), day.translationId)}
      </Headline>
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
