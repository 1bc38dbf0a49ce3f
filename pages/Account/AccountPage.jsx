import {useState} from 'react';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import SignOutPopup from '../../components/sync/SignOutPopup';
import Caption from '../../components/text/Caption';
import {discardExportFile} from '../../data/device/exportFile';
import {selectUser} from '../../data/store/session';
import ExportButton from './ExportButton';
import SignedInPage from './SignedInPage';

const pageId = 'accountPage';

export default function AccountPage(props) {
  const {navigation} = props;
  const attempt = useAttempt();
  const {colors} = useTheme();
  const {t} = useStrings();
  const user = useSelector(selectUser);
  const [signingOut, setSigningOut] = useState(false);

  function leave() {
    attempt(discardExportFile);
    navigation.popToTop();
  }

  return (
    <>
      <SignedInPage testID={pageId}>
        <SurfaceCard flush>
          <ListRow
            detail={user?.email}
            icon="email-outline"
            title={t('signInPage.email')}
          />
          <ListRow
            icon="key-outline"
            onPress={() => navigation.navigate('ChangePassword')}
            title={t('passwordPage.title')}
          />
          <ListRow
            icon="logout"
            onPress={() => setSigningOut(true)}
            title={t('morePage.signOut')}
          />
        </SurfaceCard>
        <SurfaceCard>
          <Caption>{t(`${pageId}.exportHint`)}</Caption>
          <ExportButton />
        </SurfaceCard>
        <SurfaceCard flush>
          <ListRow
            color={colors.danger}
            icon="account-remove-outline"
            onPress={() => navigation.navigate('DeleteAccount')}
            title={t('deleteAccountPage.title')}
          />
        </SurfaceCard>
      </SignedInPage>
      <SignOutPopup
        onClose={() => setSigningOut(false)}
        onSignedOut={leave}
        visible={signingOut}
      />
    </>
  );
}
