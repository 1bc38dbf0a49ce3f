import {StyleSheet, View} from 'react-native';

import SerifText from '../../components/text/SerifText';
import {findTranslation} from '../../logic/bible/translations';
import {chapterRange} from '../../logic/bible/verseIds';
import {formatReference} from '../../logic/references/format';
import {SPACING} from '../../styles/metrics';
import StudyButton from '../Study/StudyButton';

export default function ChapterHeading(props) {
  const {translationId, book, chapter} = props.place;
  const {locale} = findTranslation(translationId);

  return (
    <View style={styles.heading}>
      <SerifText
        locale={locale}
        role="heading"
        size={26}
        style={styles.title}
        testID="readerPage.title">
        {formatReference([chapterRange(book, chapter)], locale)}
      </SerifText>
      <StudyButton place={props.place} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', marginBottom: SPACING / 2},
  title: {maxWidth: '100%', textAlign: 'center'},
});
