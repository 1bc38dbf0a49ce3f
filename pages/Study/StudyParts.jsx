import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import useIsCramped from '../../components/hooks/useIsCramped';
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
const CONTENT_OF_PART = {commentary: 'sections', words: 'words', quiz: 'quiz'};

export default function StudyParts(props) {
  const {study, verse} = props;
  const isCramped = useIsCramped();
  const {t} = useStrings();
  const [part, setPart] = useState('commentary');
  // Kept here, so that a look at the commentary doesn't restart the quiz.
  const [progress, setProgress] = useState({step: 0, picks: []});
  const isHebrew = study.book < FIRST_NEW_TESTAMENT_BOOK;

  const language = isHebrew ? 'hebrew' : 'greek';
  const chips = (
    <ChoiceChips
      label={t(`${pageId}.studyBible`)}
      onChange={setPart}
      options={Object.keys(CONTENT_OF_PART).map((value) => ({
        value,
        label: t(`${pageId}.${value === 'words' ? language : value}`),
      }))}
      value={part}
    />
  );
  const isEmpty = study[CONTENT_OF_PART[part]].length === 0;
  // Where the chips would fill the screen, they scroll away with the part.
  const header = isCramped && !isEmpty && (
    <View style={styles.scrolling}>{chips}</View>
  );
  const shared = {header, study};
  const views = {
    commentary: <CommentaryView {...shared} verse={verse} />,
    words: <WordsView {...shared} isHebrew={isHebrew} verse={verse} />,
    quiz: <QuizView {...shared} onProgress={setProgress} progress={progress} />,
  };

  return (
    <Page scrolls={false} testID={pageId}>
      {!header && <View style={styles.parts}>{chips}</View>}
      {isEmpty ? (
        <EmptyState icon="cloud-alert" message={t('errors.content_missing')} />
      ) : (
        views[part]
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  parts: {...column, padding: SPACING},
  scrolling: {paddingTop: SPACING},
});
