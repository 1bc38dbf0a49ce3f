import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';

import {momentOfTime, TIME_FORMAT} from '../../logic/daily/dates';

/**
 * The system's picker for an 'HH:mm' `value`. Android's is a dialog, opened
 * by the control that `renderButton(open)` draws.
 */
export default function TimePicker(props) {
  const {dark, label, locale, onChange, renderButton, value} = props;
  const picker = {
    mode: 'time',
    value: momentOfTime(value).toDate(),
    onValueChange: (event, date) => onChange(moment(date).format(TIME_FORMAT)),
  };
  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({...picker, is24Hour: uses24HourClock()}),
    );
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="spinner"
      locale={locale}
      testID="timePicker"
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}
