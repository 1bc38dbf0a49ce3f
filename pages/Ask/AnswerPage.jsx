import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import AiDisclaimer from '../../components/ai/AiDisclaimer';
import CareNotice from '../../components/ai/CareNotice';
import HelpButton from '../../components/ai/HelpButton';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import EmptyState from '../../components/states/EmptyState';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import LinkedProse from '../../components/text/LinkedProse';
import SectionTitle from '../../components/text/SectionTitle';
import {selectAnswer} from '../../data/store/ask';
import {SPACING} from '../../styles/metrics';
import AnswerActions from './AnswerActions';
import PassageCard from './PassageCard';
import RemainingCount from './RemainingCount';

const pageId = 'answerPage';

const SOURCE_ICONS = {library: 'bookshelf', model: 'creation-outline'};

export default function AnswerPage(props) {
  const id = props.route.params?.id;
  const answer = useSelector((state) => selectAnswer(state, id));
  const {colors} = useTheme();
  const {t} = useStrings();

  if (!answer) {
    return (
      <EmptyState icon="comment-off-outline" message={t(`${pageId}.gone`)} />
    );
  }
  const {language, question, source, traditionsParts, translationId} = answer;
  const prose = {locale: language, translationId};

  return (
    <Page testID={pageId}>
      <CareNotice text={question} />
      <SurfaceCard>
        <Text
          aria-level={2}
          lang={language}
          role="heading"
          variant="titleLarge">
          {question}
        </Text>
        <LinkedProse
          {...prose}
          parts={answer.answerParts}
          testID={`${pageId}.text`}
        />
        <View
          style={[styles.line, styles.origin, {borderColor: colors.divider}]}>
          <Glyph name={SOURCE_ICONS[source]} size={20} />
          <View style={styles.fill}>
            <Caption>{t(`${pageId}.sources.${source}`)}</Caption>
            <AiDisclaimer />
          </View>
        </View>
      </SurfaceCard>
      <HelpButton />
      {traditionsParts && (
        <SurfaceCard
          style={{backgroundColor: colors.notice}}
          testID={`${pageId}.traditions`}>
          <View style={styles.line}>
            <Glyph name="source-fork" />
            <Text
              aria-level={2}
              role="heading"
              style={styles.fill}
              variant="titleMedium">
              {t(`${pageId}.traditions`)}
            </Text>
          </View>
          <LinkedProse {...prose} parts={traditionsParts} size={16} />
        </SurfaceCard>
      )}
      <SectionTitle>{t(`${pageId}.passages`)}</SectionTitle>
      {answer.passages.map((passage) => (
        <PassageCard
          key={passage.reference}
          passage={passage}
          translationId={translationId}
        />
      ))}
      <AnswerActions answer={answer} />
      <RemainingCount />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, gap: SPACING / 2},
  line: {flexDirection: 'row', gap: SPACING},
  origin: {borderTopWidth: 1, paddingTop: SPACING},
});
