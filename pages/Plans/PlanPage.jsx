import {useRef, useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import useToday from '../../components/hooks/useToday';
import Headline from '../../components/layout/Headline';
import Page from '../../components/layout/Page';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import {recordActiveDay, recordPlanDay} from '../../data/store/sync';
import {nextPlanDay} from '../../logic/pray/plans';
import LibraryStatus from '../Pray/LibraryStatus';
import PassageLink from '../Pray/PassageLink';
import ProseCard from '../Pray/ProseCard';
import useLibrary from '../Pray/useLibrary';
import DayChoices from './DayChoices';
import useCompletedDays from './useCompletedDays';

const pageId = 'planPage';

export default function PlanPage(props) {
  const {route} = props;
  const {id} = route.params;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const today = useToday();
  const {t} = useStrings();
  const loaded = useLibrary('plan', id);
  const completed = useCompletedDays(id);
  const nextDay = nextPlanDay(completed);
  const [chosenDay, setChosenDay] = useState(null);
  const scrollRef = useRef();

  const plan = loaded.content;
  if (!plan) {
    return (
      <Page testID={pageId}>
        <LibraryStatus {...loaded} />
      </Page>
    );
  }

  const day = chosenDay ?? nextDay ?? 1;
  const {passage, practice, prayer, reading, title} = plan.days[day - 1];

  const complete = () =>
    attempt(async () => {
      setChosenDay(day);
      await dispatch(recordPlanDay(id, day));
      await dispatch(recordActiveDay(today));
    });
  const goOn = () => {
    setChosenDay(nextDay);
    scrollRef.current?.scrollTo({y: 0, animated: false});
  };
  const part = (name) => ({
    heading: t(`${pageId}.${name}`),
    testID: `${pageId}.${name}`,
  });

  return (
    <Page scrollRef={scrollRef} testID={pageId}>
      <Text variant="titleSmall">{plan.title}</Text>
      <DayChoices completed={completed} onChoose={setChosenDay} shown={day} />
      <Headline>{`${t(`${pageId}.day`, {day})} · ${title}`}</Headline>
      <PassageLink reference={passage} />
      <ProseCard {...part('reading')} text={reading}>
        <Caption>{plan.adaptedFrom}</Caption>
      </ProseCard>
      <ProseCard {...part('practice')} text={practice} />
      <ProseCard {...part('prayer')} text={prayer} />
      {completed.includes(day) ? (
        <NoticeBanner
          icon="check-circle-outline"
          message={
            nextDay
              ? t('plansPage.progress', {done: completed.length})
              : t(`${pageId}.finished`)
          }>
          {nextDay && (
            <ActionButton
              label={t(`${pageId}.goOn`, {day: nextDay})}
              look="outlined"
              onPress={goOn}
            />
          )}
        </NoticeBanner>
      ) : (
        <ActionButton
          icon="check"
          label={t(`${pageId}.complete`)}
          onPress={complete}
        />
      )}
      <Caption>{t('plansPage.modelWritten')}</Caption>
    </Page>
  );
}
