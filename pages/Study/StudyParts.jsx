import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import Page from '../../components/layout/Page';
import EmptyState from '../../components/states/EmptyState';
import {FIRST_NEW_TESTAMENT_BOOK} from '../../logic/bible/books';
import {SPACING, column} from '../../styles/metrics';
import CommentaryView from './CommentaryView';
import QuizView from './QuizView';
import WordsView from './WordsView';

const pageId = 'studyPage';

export default function StudyParts(props) {
  const {study, verse} = props;
  const {t} = useStrings();
  const [part, setPart] = useState('commentary');
  // Kept here, so that a look at the commentary doesn't restart the quiz.
  const [progress, setProgress] = useState({step: 0, picks: []});
  const isHebrew = study.book < FIRST_NEW_TESTAMENT_BOOK;

  const views = {
    commentary: study.sections.length > 0 && (
      <CommentaryView study={study} verse={verse} />
    ),
    words: study.words.length > 0 && (
      <WordsView isHebrew={isHebrew} study={study} verse={verse} />
    ),
    quiz: study.quiz.length > 0 && (
      <QuizView onProgress={setProgress} progress={progress} study={study} />
    ),
  };
  const language = isHebrew ? 'hebrew' : 'greek';

  return (
    <Page scrolls={false} testID={pageId}>
      <View style={styles.parts}>
        <ChoiceChips
          label={t(`${pageId}.studyBible`)}
          onChange={setPart}
          options={Object.keys(views).map((value) => ({
            value,
            label: t(`${pageId}.${value === 'words' ? language : value}`),
          }))}
          value={part}
        />
      </View>
      {views[part] || (
        <EmptyState icon="cloud-alert" message={t('errors.content_missing')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  parts: {...column, padding: SPACING},
});
