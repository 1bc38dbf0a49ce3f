import {useNavigation} from '@react-navigation/native';

import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';

export default function PlansRow() {
  const navigation = useNavigation();
  const {t} = useStrings();
  return (
    <ListRow
      detail={t('plansPage.invitation')}
      icon="calendar-check-outline"
      onPress={() => navigation.navigate('Plans')}
      title={t('plansPage.title')}
    />
  );
}
