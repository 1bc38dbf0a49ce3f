import {useNavigation} from '@react-navigation/native';

import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';

export default function AboutRows() {
  const navigation = useNavigation();
  const {t} = useStrings();
  return (
    <ListRow
      icon="license"
      onPress={() => navigation.navigate('Licences')}
      title={t('licencesPage.title')}
    />
  );
}
