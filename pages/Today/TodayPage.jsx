import {useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import useToday from '../../components/hooks/useToday';
import Page from '../../components/layout/Page';
import {selectStreakHidden} from '../../data/store/sync';
import {localMoment} from '../../logic/localization/formats';
import {SPACING} from '../../styles/metrics';
import AskEntry from '../Ask/AskEntry';
import ActivePlanCard from '../Plans/ActivePlanCard';
import DayOrWait from './DayOrWait';
import DevotionalCard from './DevotionalCard';
import StreakCard from './StreakCard';
import VerseCard from './VerseCard';

const pageId = 'todayPage';

export default function TodayPage() {
  const today = useToday();
  const streakHidden = useSelector(selectStreakHidden);
  const {t, locale} = useStrings();
  const date = localMoment(today, locale).format(t(`${pageId}.dateFormat`));
  // The verse is drawn first, and what lies below it a moment later.
  const isSettled = useDeferredValue(true, false);
  return (
    <Page testID={pageId}>
      <Text style={styles.date} testID={`${pageId}.date`} variant="titleMedium">
        {date[0].toUpperCase() + date.slice(1)}
      </Text>
      <DayOrWait date={today}>
        {(day) => (
          <>
            <VerseCard day={day} />
            {isSettled && <DevotionalCard date={today} day={day} />}
          </>
        )}
      </DayOrWait>
      {isSettled && (
        <>
          {!streakHidden && <StreakCard today={today} />}
          <ActivePlanCard />
          <AskEntry />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  date: {paddingHorizontal: SPACING / 2},
});
