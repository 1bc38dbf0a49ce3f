import {useRef} from 'react';
import {ScrollView, StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import {pageContent} from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import Caption from '../../components/text/Caption';
import SerifText from '../../components/text/SerifText';
import {verseId, verseRange} from '../../logic/bible/verseIds';
import {fromWire} from '../../logic/references/wire';
import {SCRIPTURE_FONTS} from '../../styles/metrics';
import StudyCredits from './StudyCredits';

/** The section on the verse or, where Henry passes over it, the one before. */
const sectionAt = (sections, verse) =>
  sections.filter((section) => section.verse <= verse).pop();

export default function CommentaryView(props) {
  const {header, study, verse} = props;
  const {book, chapter, credits, sections, translationId} = study;
  const {colors} = useTheme();
  const {t} = useStrings();
  const labelOf = useReferenceLabel();
  const openPassage = useOpenPassage();
  const scroller = useRef(null);
  const hasScrolled = useRef(false);
  const wanted = sectionAt(sections, verse);

  function showSection({nativeEvent}) {
    if (!hasScrolled.current && wanted !== sections[0]) {
      hasScrolled.current = true;
      scroller.current.scrollTo({y: nativeEvent.layout.y, animated: false});
    }
  }

  const rangeOf = (section) =>
    verseRange(
      verseId(book, chapter, section.verse),
      verseId(book, chapter, section.endVerse),
    );

  const drawSpan = ({reference, text}, index) =>
    reference ? (
      <Text
        key={index}
        onPress={() => openPassage(fromWire(reference), translationId)}
        role="link"
        style={[styles.link, {color: colors.link}]}>
        {text}
      </Text>
    ) : (
      text
    );

  return (
    <ScrollView
      contentContainerStyle={[pageContent, styles.content]}
      focusable
      ref={scroller}>
      {header}
      {sections.map((section) => (
        <View
          key={section.verse}
          onLayout={section === wanted ? showSection : undefined}
          testID={`studyPage.section.${section.verse}`}>
          <SurfaceCard>
            <View>
              <Caption
                aria-level={2}
                role="heading"
                style={{color: colors.link}}
                variant="titleMedium">
                {labelOf(rangeOf(section), translationId)}
              </Caption>
              {section === (wanted ?? sections[0]) && (
                <Caption>{t('studyPage.henry')}</Caption>
              )}
            </View>
            {section.title && (
              <SerifText locale="en" style={styles.title}>
                {section.title}
              </SerifText>
            )}
            {section.paragraphs.map((spans, index) => (
              <SerifText key={index} locale="en" size={16}>
                {spans.map(drawSpan)}
              </SerifText>
            ))}
          </SurfaceCard>
        </View>
      ))}
      <StudyCredits credits={credits.commentary} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  link: {textDecorationLine: 'underline'},
  title: {fontFamily: SCRIPTURE_FONTS.bold},
});
