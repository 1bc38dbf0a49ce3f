import {useDispatch, useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import {
  daysRequested,
  selectDailyErrorCode,
  selectDays,
} from '../../data/store/daily/days';

/** Draws `children(day)` once the date's content is on the device. */
export default function DayOrWait(props) {
  const {children, date} = props;
  const dispatch = useDispatch();
  const day = useSelector((state) => selectDays(state)[date]);
  const code = useSelector(selectDailyErrorCode);
  const {t} = useStrings();
  if (day) {
    return children(day);
  }
  return code ? (
    <ErrorNotice
      error={{code}}
      message={code === 'offline' ? t('todayPage.offline') : undefined}
      onRetry={() => dispatch(daysRequested())}
    />
  ) : (
    <LoadingState />
  );
}
