import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';
import {selectIsSignedIn, selectUser} from '../../data/store/session';
import useChurches from '../Church/useChurches';

export default function AccountRows() {
  const navigation = useNavigation();
  const {t} = useStrings();
  const user = useSelector(selectUser);
  const isSignedIn = useSelector(selectIsSignedIn);
  const {churches} = useChurches();

  const leadsTo = (screen, pageId) => ({
    onPress: () => navigation.navigate(screen),
    title: t(`${pageId}.title`),
  });

  return (
    <>
      <ListRow
        {...(isSignedIn
          ? {...leadsTo('Account', 'accountPage'), detail: user.email}
          : leadsTo('SignIn', 'signInPage'))}
        icon="account-outline"
      />
      <ListRow {...leadsTo('Paywall', 'paywallPage')} icon="star-outline" />
      <ListRow
        {...leadsTo('Church', 'churchPage')}
        detail={churches?.membership?.name ?? t('paywallPage.church')}
        icon="church-outline"
      />
      {churches?.administered.length > 0 && (
        <ListRow
          {...leadsTo('ChurchAdmin', 'churchAdminPage')}
          icon="account-group-outline"
        />
      )}
    </>
  );
}
