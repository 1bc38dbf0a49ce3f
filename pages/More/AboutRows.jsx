import {useNavigation} from '@react-navigation/native';

import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';

const ROWS = [
  {screen: 'Privacy', icon: 'shield-lock-outline', title: 'privacyPage.title'},
  {screen: 'Licences', icon: 'license', title: 'licencesPage.title'},
  {screen: 'About', icon: 'information-outline', title: 'aboutPage.title'},
];

export default function AboutRows() {
  const navigation = useNavigation();
  const {t} = useStrings();
  return ROWS.map(({icon, screen, title}) => (
    <ListRow
      icon={icon}
      key={screen}
      onPress={() => navigation.navigate(screen)}
      title={t(title)}
    />
  ));
}
