import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import SerifText from '../../components/text/SerifText';
import {findTranslation} from '../../logic/bible/translations';
import {verseId, verseRange} from '../../logic/bible/verseIds';
import {RADIUS, SPACING} from '../../styles/metrics';
import OriginalText from './OriginalText';

/** A verse above its words: whole in the original, then as it is being read. */
function VerseHeading(props) {
  const {isHebrew, study, textOf, words} = props;
  const {book, chapter, translationId} = study;
  const [{verse}] = words;
  const {colors} = useTheme();
  const {t} = useStrings();
  const labelOf = useReferenceLabel();
  const range = verseRange(verseId(book, chapter, verse));
  const text = verse > 0 && textOf(range);
  // A maqaf joins a Hebrew word to the next.
  const line = words
    .map(({original}) => original)
    .join(' ')
    .replace(/־ /g, '־');

  return (
    <View
      style={[styles.heading, {backgroundColor: colors.card}]}
      testID="studyPage.verse">
      <Text
        aria-level={2}
        role="heading"
        style={{color: colors.link}}
        variant="titleMedium">
        {verse ? labelOf(range, translationId) : t('studyPage.psalmTitle')}
      </Text>
      <OriginalText isHebrew={isHebrew} size={19} testID="studyPage.original">
        {line}
      </OriginalText>
      {text ? (
        <SerifText locale={findTranslation(translationId).locale} size={15}>
          {text}
        </SerifText>
      ) : null}
    </View>
  );
}

export default memo(VerseHeading);

const styles = StyleSheet.create({
  heading: {
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    gap: SPACING / 2,
    padding: SPACING * 1.5,
  },
});
