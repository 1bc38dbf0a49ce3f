import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import SerifText from '../../components/text/SerifText';
import {selectIsPaid} from '../../data/store/session';
import {PLAN_DAYS} from '../../logic/pray/plans';
import {SPACING} from '../../styles/metrics';
import PaidBadge from '../Pray/PaidBadge';
import useCompletedDays from './useCompletedDays';

/** A plan with its days done. `kicker` stands above the title, `detail` below. */
export default function PlanCard(props) {
  const {detail, kicker, plan, testID} = props;
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  const completed = useCompletedDays(plan.id);
  const isLocked = !useSelector(selectIsPaid) && !plan.freeTier;

  const open = () =>
    isLocked
      ? navigation.navigate('Paywall')
      : navigation.navigate('Plan', {id: plan.id});
  const shadeOf = (day) => ({
    backgroundColor: completed.includes(day) ? colors.accent : colors.divider,
  });

  return (
    <SurfaceCard onPress={open} testID={testID}>
      <View style={styles.row}>
        <Text style={[styles.fill, {color: colors.link}]} variant="titleSmall">
          {kicker}
        </Text>
        {isLocked ? <PaidBadge /> : <Glyph name="chevron-right" />}
      </View>
      <View>
        <SerifText locale={locale} size={19}>
          {plan.title}
        </SerifText>
        {detail && <Caption>{detail}</Caption>}
      </View>
      <View style={styles.row}>
        {PLAN_DAYS.map((day) => (
          <View key={day} style={[styles.day, shadeOf(day)]} />
        ))}
      </View>
      <Caption>{t('plansPage.progress', {done: completed.length})}</Caption>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  day: {borderRadius: 3, flex: 1, height: 6},
  fill: {flex: 1},
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING / 2},
});
