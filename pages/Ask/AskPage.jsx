import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import CareNotice from '../../components/ai/CareNotice';
import HelpButton from '../../components/ai/HelpButton';
import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import LabelledField from '../../components/inputs/LabelledField';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import NoticeBanner from '../../components/states/NoticeBanner';
import SectionTitle from '../../components/text/SectionTitle';
import {draftChanged, selectAsk} from '../../data/store/ask';
import {selectSettings} from '../../data/store/settings';
import {
  MAX_QUESTION_LENGTH,
  isBlankQuestion,
  isQuestionTooLong,
} from '../../logic/ask/question';
import {countCharacters} from '../../logic/characters';
import EarlierAnswers from './EarlierAnswers';
import RemainingCount from './RemainingCount';
import useAsking from './useAsking';

const pageId = 'askPage';
const EXAMPLES = ['worry', 'forgive', 'verse', 'baptism'];

export default function AskPage() {
  const dispatch = useDispatch();
  const {t} = useStrings();
  const {aiEnabled} = useSelector(selectSettings);
  const draft = useSelector((state) => selectAsk(state).draft);
  const {ask, cancel, consentPopup, run} = useAsking();
  const [triedBlank, setTriedBlank] = useState(false);
  const scrollRef = useRef();

  if (!aiEnabled) {
    return <EmptyState icon="power-off" message={t('ai.off')} />;
  }

  const tooLong = isQuestionTooLong(draft);
  const problem = tooLong
    ? t('common.tooLong', {limit: MAX_QUESTION_LENGTH})
    : triedBlank && t('errors.question_empty');

  const type = (text) => {
    setTriedBlank(false);
    cancel();
    dispatch(draftChanged(text));
  };
  const toTop = () => scrollRef.current?.scrollTo({y: 0});
  const submit = () => {
    setTriedBlank(isBlankQuestion(draft));
    if (!isBlankQuestion(draft) && !tooLong) {
      Keyboard.dismiss();
      ask(draft.trim());
    }
  };

  return (
    <Page scrollRef={scrollRef} testID={pageId}>
      <CareNotice text={draft} />
      <SurfaceCard>
        <LabelledField
          error={problem}
          hint={
            !tooLong &&
            `${countCharacters(draft.trim())} / ${MAX_QUESTION_LENGTH}`
          }
          label={t(`${pageId}.label`)}
          multiline
          onChangeText={type}
          placeholder={t(`${pageId}.invitation`)}
          readOnly={run.waiting}
          value={draft}
        />
        {run.unanswered && <NoticeBanner message={t(`${pageId}.unanswered`)} />}
        {run.error && <ErrorNotice error={run.error} />}
        <ActionButton
          busy={run.waiting}
          label={t(`${pageId}.${run.waiting ? 'waiting' : 'ask'}`)}
          onPress={submit}
        />
        {run.waiting && (
          <ActionButton
            label={t('common.cancel')}
            look="text"
            onPress={cancel}
          />
        )}
        <RemainingCount />
      </SurfaceCard>
      <HelpButton />
      {draft === '' && (
        <>
          <SectionTitle>{t(`${pageId}.examplesTitle`)}</SectionTitle>
          <SurfaceCard flush>
            {EXAMPLES.map((name) => t(`${pageId}.examples.${name}`)).map(
              (example) => (
                <ListRow
                  icon="lightbulb-outline"
                  key={example}
                  onPress={() => {
                    type(example);
                    toTop();
                  }}
                  title={example}
                  trailing={false}
                />
              ),
            )}
          </SurfaceCard>
        </>
      )}
      <EarlierAnswers />
      {consentPopup}
    </Page>
  );
}
