import {useDispatch} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import PasswordField from '../../components/inputs/PasswordField';
import SchemaForm from '../../components/inputs/SchemaForm';
import SurfaceCard from '../../components/layout/SurfaceCard';
import Caption from '../../components/text/Caption';
import {postNewPassword} from '../../data/api/accounts';
import {toastShown} from '../../data/store/appStatus';
import {changePasswordSchema} from '../../logic/api/accounts';
import SignedInPage from './SignedInPage';

const pageId = 'passwordPage';

export default function ChangePasswordPage(props) {
  const {navigation} = props;
  const dispatch = useDispatch();
  const {t} = useStrings();

  async function submit(form) {
    await postNewPassword(form);
    dispatch(toastShown(`${pageId}.changed`));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SignedInPage testID={pageId}>
      <SurfaceCard>
        <SchemaForm
          fieldOf={{
            wrong_password: 'currentPassword',
            password_too_common: 'newPassword',
          }}
          initialValues={{currentPassword: '', newPassword: ''}}
          onSubmit={submit}
          schema={changePasswordSchema}
          submitLabel={t('common.save')}>
          {(form) => (
            <>
              <PasswordField
                label={t(`${pageId}.current`)}
                name="currentPassword"
              />
              <PasswordField
                isNew
                label={t(`${pageId}.new`)}
                name="newPassword"
                onSubmitEditing={form.submitForm}
              />
            </>
          )}
        </SchemaForm>
      </SurfaceCard>
      <Caption>{t(`${pageId}.hint`)}</Caption>
    </SignedInPage>
  );
}
