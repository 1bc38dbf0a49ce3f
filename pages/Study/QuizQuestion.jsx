import {View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import Caption from '../../components/text/Caption';
import SerifText from '../../components/text/SerifText';
import {QUIZ_GAP} from '../../logic/api/study';

const pageId = 'studyPage';

/** A question and its options. Once `pick` is set, the answer is shown. */
export default function QuizQuestion(props) {
  const {counter, locale, onPick, pick, question} = props;
  const {answerIndex, options, q} = question;
  const {colors} = useTheme();
  const {t} = useStrings();
  const [asked, sentence] = q.split('\n');
  const isAnswered = pick !== undefined;

  function lookOf(index) {
    if (!isAnswered) {
      return {icon: 'radiobox-blank', onPress: () => onPick(index)};
    }
    if (index === answerIndex) {
      const detail = t(`${pageId}.${index === pick ? 'right' : 'rightAnswer'}`);
      return {icon: 'check-circle', color: colors.link, detail};
    }
    return index === pick
      ? {
          icon: 'close-circle',
          color: colors.danger,
          detail: t(`${pageId}.yourAnswer`),
        }
      : {icon: 'radiobox-blank', color: colors.softInk};
  }

  return (
    <>
      <SurfaceCard>
        <Caption>{counter}</Caption>
        <Text aria-level={2} lang={locale} role="heading" variant="titleMedium">
          {asked}
        </Text>
        {sentence && (
          <SerifText locale={locale}>
            {isAnswered
              ? sentence.replace(QUIZ_GAP, options[answerIndex])
              : sentence}
          </SerifText>
        )}
      </SurfaceCard>
      <SurfaceCard flush>
        <View aria-live="polite">
          {options.map((option, index) => (
            <ListRow
              key={option}
              lang={locale}
              testID={`${pageId}.option`}
              title={option}
              trailing={false}
              {...lookOf(index)}
            />
          ))}
        </View>
      </SurfaceCard>
    </>
  );
}
