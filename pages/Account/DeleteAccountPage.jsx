import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import PasswordField from '../../components/inputs/PasswordField';
import SchemaForm from '../../components/inputs/SchemaForm';
import SurfaceCard from '../../components/layout/SurfaceCard';
import {deleteAccount} from '../../data/api/accounts';
import {discardExportFile} from '../../data/device/exportFile';
import {toastShown} from '../../data/store/appStatus';
import {selectUser, signOut} from '../../data/store/session';
import {deleteAccountSchema} from '../../logic/api/accounts';
import ExportButton from './ExportButton';
import SignedInPage from './SignedInPage';

const pageId = 'deleteAccountPage';

export default function DeleteAccountPage(props) {
  const {navigation} = props;
  const dispatch = useDispatch();
  const {t} = useStrings();
  const user = useSelector(selectUser);

  async function submit(form) {
    await deleteAccount(form);
    await Promise.all([dispatch(signOut()), discardExportFile()]);
    dispatch(toastShown(`${pageId}.deleted`));
    navigation.popToTop();
  }

  return (
    <SignedInPage testID={pageId}>
      <SurfaceCard>
        <Text variant="bodyLarge">
          {t(`${pageId}.warning`, {email: user?.email ?? ''})}
        </Text>
        <Text variant="titleMedium">{t('common.cannotUndo')}</Text>
        <ExportButton />
      </SurfaceCard>
      <SurfaceCard>
        <SchemaForm
          fieldOf={{wrong_password: 'password'}}
          initialValues={{password: ''}}
          onSubmit={submit}
          schema={deleteAccountSchema}
          submitLabel={t(`${pageId}.confirm`)}
          submitLook="danger">
          {() => (
            <PasswordField label={t('signInPage.password')} name="password" />
          )}
        </SchemaForm>
      </SurfaceCard>
    </SignedInPage>
  );
}
