import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';
import SwitchRow from '../../components/rows/SwitchRow';
import {selectStreakHidden, setStreakHidden} from '../../data/store/sync';

export default function DailyRows() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const streakHidden = useSelector(selectStreakHidden);
  const {t} = useStrings();
  return (
    <>
      <ListRow
        icon="bell-outline"
        onPress={() => navigation.navigate('Reminders')}
        title={t('remindersPage.title')}
      />
      <SwitchRow
        icon="fire-off"
        onChange={(hidden) => attempt(() => dispatch(setStreakHidden(hidden)))}
        title={t('morePage.hideStreak')}
        value={streakHidden}
      />
    </>
  );
}
