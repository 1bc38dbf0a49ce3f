import {ScrollView, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import ActionButton from '../../components/buttons/ActionButton';
import useOpenPassage from '../../components/hooks/useOpenPassage';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import {pageContent} from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import EmptyState from '../../components/states/EmptyState';
import {findTranslation} from '../../logic/bible/translations';
import {fromWire} from '../../logic/references/wire';
import QuizQuestion from './QuizQuestion';
import StudyCredits from './StudyCredits';

const pageId = 'studyPage';

/** One question at a time, then the score. `progress` is `{step, picks}`. */
export default function QuizView(props) {
  const {header, onProgress, progress, study} = props;
  const {credits, quiz, translationId} = study;
  const {picks, step} = progress;
  const {colors} = useTheme();
  const {t} = useStrings();
  const labelOf = useReferenceLabel();
  const openPassage = useOpenPassage();
  const {locale} = findTranslation(translationId);
  const total = quiz.length;
  const isRight = ({answerIndex}, index) => picks[index] === answerIndex;
  const nameOf = ({reference}) => labelOf(fromWire(reference), translationId);
  const opener =
    ({reference}) =>
    () =>
      openPassage(fromWire(reference), translationId);

  const asking = (question) => (
    <>
      <QuizQuestion
        counter={t(`${pageId}.counter`, {number: step + 1, total})}
        locale={locale}
        onPick={(pick) => onProgress({step, picks: [...picks, pick]})}
        pick={picks[step]}
        question={question}
      />
      {picks.length > step && (
        <>
          <ActionButton
            icon="book-open-variant"
            label={t(`${pageId}.read`, {reference: nameOf(question)})}
            look="outlined"
            onPress={opener(question)}
          />
          <ActionButton
            label={t(`${pageId}.${step + 1 < total ? 'next' : 'seeScore'}`)}
            onPress={() => onProgress({step: step + 1, picks})}
          />
        </>
      )}
    </>
  );

  const scoring = (score) => (
    <>
      <SurfaceCard flush>
        <EmptyState
          icon={score === total ? 'star-circle-outline' : 'school-outline'}
          message={t(`${pageId}.${score === total ? 'allRight' : 'review'}`)}
          title={t(`${pageId}.score`, {score, total})}
        />
        {quiz.map((question, index) => {
          const right = isRight(question, index);
          const verdict = t(`${pageId}.${right ? 'right' : 'missed'}`);
          return (
            <ListRow
              color={right ? colors.link : colors.danger}
              detail={`${verdict} · ${question.options[question.answerIndex]}`}
              icon={right ? 'check-circle' : 'close-circle'}
              key={index}
              onPress={opener(question)}
              title={nameOf(question)}
            />
          );
        })}
      </SurfaceCard>
      <ActionButton
        label={t(`${pageId}.again`)}
        look="outlined"
        onPress={() => onProgress({step: 0, picks: []})}
      />
    </>
  );

  return (
    <ScrollView
      contentContainerStyle={[pageContent, styles.content]}
      key={step}>
      {header}
      {step < total ? asking(quiz[step]) : scoring(quiz.filter(isRight).length)}
      <StudyCredits credits={credits.quiz} note={t(`${pageId}.quizNote`)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
});
