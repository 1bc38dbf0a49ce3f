import {useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';
import {reminderSaved} from '../../data/store/daily/reminders';
import {timeLabel, weekdaysLabel} from './wording';

const pageId = 'remindersPage';

export default function ReminderRow(props) {
  const {canFire, onPress, reminder} = props;
  const {enabled, time, weekdays} = reminder;
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  const title = timeLabel(time, locale);
  const days = weekdaysLabel(weekdays, {t, locale});
  return (
    <ListRow
      action={
        <IconAction
          aria-checked={enabled}
          color={enabled ? colors.accent : colors.border}
          icon={enabled ? 'toggle-switch' : 'toggle-switch-off-outline'}
          label={`${title}, ${days}`}
          onPress={() =>
            dispatch(reminderSaved({...reminder, enabled: !enabled}))
          }
          role="switch"
          size={44}
        />
      }
      detail={canFire ? days : `${days} · ${t(`${pageId}.inactive`)}`}
      icon={enabled && canFire ? 'bell-ring-outline' : 'bell-off-outline'}
      onPress={onPress}
      testID={`${pageId}.reminder`}
      title={title}
    />
  );
}
