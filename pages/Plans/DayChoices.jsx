import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import useStrings from '../../components/hooks/useStrings';
import Glyph from '../../components/text/Glyph';
import {PLAN_DAYS} from '../../logic/pray/plans';
import {RADIUS, TOUCH_TARGET} from '../../styles/metrics';

/** The seven days in a row, with a tick on those that are done. */
export default function DayChoices(props) {
  const {completed, onChoose, shown} = props;
  const {colors} = useTheme();
  const {t} = useStrings();

  function choiceOf(day) {
    const isDone = completed.includes(day);
    const isShown = day === shown;
    const ink = isShown ? colors.onAccent : colors.link;
    return (
      <TouchableRipple
        aria-checked={isShown}
        aria-label={t(`planPage.${isDone ? 'dayDone' : 'day'}`, {day})}
        borderless
        key={day}
        onPress={() => onChoose(day)}
        role="radio"
        style={[styles.day, isShown && {backgroundColor: colors.accent}]}>
        {isDone ? (
          <Glyph color={ink} name="check" />
        ) : (
          <Text style={{color: ink}} variant="titleMedium">
            {day}
          </Text>
        )}
      </TouchableRipple>
    );
  }

  return (
    <View
      aria-label={t('planPage.days')}
      role="radiogroup"
      style={[styles.row, {backgroundColor: colors.card}]}>
      {PLAN_DAYS.map(choiceOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderRadius: RADIUS,
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
  row: {borderRadius: RADIUS, flexDirection: 'row'},
});
