import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import {selectActiveDays} from '../../data/store/sync';
import {addDays, datesFrom} from '../../logic/daily/dates';
import {streakOn} from '../../logic/daily/streak';
import {localMoment} from '../../logic/localization/formats';
import {SPACING} from '../../styles/metrics';

const pageId = 'todayPage';
const WEEK = 7;

function DayMark(props) {
  const {date, isActive} = props;
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  const day = localMoment(date, locale);
  const key = `${pageId}.${isActive ? 'activeDay' : 'restDay'}`;
  return (
    <View
      accessible
      aria-label={t(key, {day: day.format('dddd')})}
      role="img"
      style={styles.day}>
      <Glyph
        color={isActive ? colors.accent : colors.border}
        name={isActive ? 'check-circle' : 'circle-outline'}
        size={26}
      />
      <Caption variant="labelSmall">{day.format('dd')}</Caption>
    </View>
  );
}

export default function StreakCard(props) {
  const {today} = props;
  const activeDays = useSelector(selectActiveDays);
  const {t} = useStrings();
  const {current, longest} = useMemo(
    () => streakOn(today, activeDays),
    [today, activeDays],
  );
  return (
    <SurfaceCard flush testID={`${pageId}.streak`}>
      <ListRow
        detail={
          activeDays.includes(today)
            ? t(`${pageId}.longest`, {count: longest})
            : t(`${pageId}.streakHint`)
        }
        icon="fire"
        title={
          current > 0
            ? t(`${pageId}.streak`, {count: current})
            : t(`${pageId}.noStreak`)
        }
      />
      <View style={styles.week}>
        {datesFrom(addDays(today, 1 - WEEK), WEEK).map((date) => (
          <DayMark
            date={date}
            isActive={activeDays.includes(date)}
            key={date}
          />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  day: {alignItems: 'center', flex: 1, gap: 2},
  week: {flexDirection: 'row', padding: SPACING, paddingTop: 2},
});
