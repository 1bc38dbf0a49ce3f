import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import WrapRow from '../../components/layout/WrapRow';
import Caption from '../../components/text/Caption';
import TimePicker from '../../data/device/timePicker';
import {fieldErrors} from '../../logic/api/common';
import {reminderSchema} from '../../logic/reminders/reminder';
import {SPACING} from '../../styles/metrics';
import {timeLabel, weekdaysIn} from './wording';

const pageId = 'remindersPage';
const draftSchema = reminderSchema.omit({id: true});

export default function ReminderForm(props) {
  const {onDelete, onSave, reminder} = props;
  const {colors, dark} = useTheme();
  const {t, locale} = useStrings();
  const [time, setTime] = useState(reminder.time);
  const [weekdays, setWeekdays] = useState(reminder.weekdays);
  const [wasTried, setWasTried] = useState(false);

  const draft = {...reminder, time, weekdays};
  const errors = fieldErrors(draftSchema, draft);
  const save = () =>
    Object.keys(errors).length > 0 ? setWasTried(true) : onSave(draft);
  const errorOf = (field) =>
    wasTried &&
    errors[field] && (
      <Caption role="alert" style={{color: colors.danger}}>
        {t(`${pageId}.${field}Missing`)}
      </Caption>
    );

  return (
    <>
      <TimePicker
        dark={dark}
        label={t(`${pageId}.time`)}
        locale={locale}
        onChange={setTime}
        renderButton={(open) => (
          <ActionButton
            icon="clock-outline"
            label={timeLabel(time, locale)}
            look="outlined"
            onPress={open}
          />
        )}
        value={time}
      />
      {errorOf('time')}
      <WrapRow aria-label={t(`${pageId}.weekdays`)} role="group">
        {weekdaysIn(locale).map(({weekday, name, shortName}) => {
          const isChosen = weekdays.includes(weekday);
          const others = weekdays.filter((other) => other !== weekday);
          return (
            <ActionButton
              aria-checked={isChosen}
              aria-label={name}
              key={weekday}
              label={shortName}
              look={isChosen ? 'chosen' : 'outlined'}
              onPress={() =>
                setWeekdays(isChosen ? others : [...others, weekday])
              }
              role="checkbox"
              style={styles.weekday}
            />
          );
        })}
      </WrapRow>
      {errorOf('weekdays')}
      <ActionButton
        label={t('common.save')}
        onPress={save}
        style={styles.save}
      />
      {reminder.id && (
        <ActionButton
          label={t('common.delete')}
          look="danger"
          onPress={onDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  save: {marginTop: SPACING},
  weekday: {minWidth: '23%'},
});
