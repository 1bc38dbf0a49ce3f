import {StyleSheet} from 'react-native';

import ActionButton from '../../components/buttons/ActionButton';
import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import Headline from '../../components/layout/Headline';
import SurfaceCard from '../../components/layout/SurfaceCard';
import Caption from '../../components/text/Caption';
import SerifText from '../../components/text/SerifText';
import {fromWire} from '../../logic/references/wire';
import {SCRIPTURE_FONTS, SPACING} from '../../styles/metrics';

const pageId = 'devotionalPage';

// Only a hymn's lines are broken within a paragraph.
const isHymn = (paragraph) => paragraph.includes('\n');

/** A morning's or an evening's reading, under its own heading and verse. */
export default function ReadingCard(props) {
  const {reading, translationId} = props;
  const {credit, epigraph, paragraphs, period, references, verseRef} = reading;
  const openPassage = useOpenPassage();
  const labelOf = useReferenceLabel();
  const {t} = useStrings();
  const range = fromWire(verseRef);
  return (
    <SurfaceCard testID={`${pageId}.reading`}>
      <Headline>{t(`${pageId}.${period}`)}</Headline>
      {epigraph && (
        <SerifText locale="en" size={18} style={styles.epigraph}>
          {epigraph}
        </SerifText>
      )}
      <ActionButton
        icon="book-open-variant"
        label={labelOf(range, translationId)}
        look="outlined"
        onPress={() => openPassage(range, translationId)}
        style={styles.reference}
      />
      {paragraphs.map((paragraph, index) => (
        <SerifText
          key={index}
          locale="en"
          selectable
          style={isHymn(paragraph) && styles.hymn}>
          {paragraph}
        </SerifText>
      ))}
      {references && <Caption lang="en">{references}</Caption>}
      <Caption lang="en">{credit}</Caption>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  epigraph: {fontFamily: SCRIPTURE_FONTS.italic},
  hymn: {fontFamily: SCRIPTURE_FONTS.italic, paddingLeft: SPACING * 1.5},
  reference: {alignSelf: 'flex-start'},
});
