import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';
import {selectIsSignedIn, selectUser, signOut} from '../../data/store/session';

export default function AccountRows() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {t} = useStrings();
  const user = useSelector(selectUser);
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <>
      {isSignedIn ? (
        <ListRow
          detail={user.email}
          icon="logout"
          onPress={() => attempt(() => dispatch(signOut()))}
          title={t('morePage.signOut')}
        />
      ) : (
        <ListRow
          icon="account-outline"
          onPress={() => navigation.navigate('SignIn')}
          title={t('signInPage.title')}
        />
      )}
      <ListRow
        icon="star-outline"
        onPress={() => navigation.navigate('Paywall')}
        title={t('paywallPage.title')}
      />
    </>
  );
}
