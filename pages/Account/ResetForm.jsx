import {useState} from 'react';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import EmailField from '../../components/inputs/EmailField';
import PasswordField from '../../components/inputs/PasswordField';
import SchemaForm from '../../components/inputs/SchemaForm';
import SurfaceCard from '../../components/layout/SurfaceCard';
import NoticeBanner from '../../components/states/NoticeBanner';
import {postResetCode, postResetRequest} from '../../data/api/accounts';
import {confirmResetSchema, requestResetSchema} from '../../logic/api/accounts';
import CodeField from './CodeField';

const formId = 'resetForm';

/** Asks for a mailed code, then takes it with the new password. */
export default function ResetForm(props) {
  const {email, onSession} = props;
  const {t, locale} = useStrings();
  const [step, setStep] = useState('ask');
  const hasCode = step !== 'ask';

  async function requestCode(values, form) {
    try {
      await postResetRequest({email: values.email, language: locale});
      setStep('mailed');
    } catch (error) {
      if (error.code !== 'mail_not_configured') {
        throw error;
      }
      setStep('noMail');
    }
    form.setTouched({}, false);
  }

  const confirm = async (values) => onSession(await postResetCode(values));

  return (
    <>
      <NoticeBanner message={t(`${formId}.steps.${step}`)} />
      <SurfaceCard>
        <SchemaForm
          fieldOf={{wrong_code: 'code', password_too_common: 'password'}}
          initialValues={{email, code: '', password: ''}}
          onSubmit={hasCode ? confirm : requestCode}
          schema={hasCode ? confirmResetSchema : requestResetSchema}
          submitLabel={t(`${formId}.${hasCode ? 'confirm' : 'send'}`)}>
          {(form) => (
            <>
              <EmailField />
              {hasCode && <CodeField label={t(`${formId}.code`)} />}
              {hasCode && (
                <PasswordField
                  isNew
                  label={t('passwordPage.new')}
                  name="password"
                  onSubmitEditing={form.submitForm}
                />
              )}
            </>
          )}
        </SchemaForm>
      </SurfaceCard>
      <ActionButton
        label={t(`${formId}.${hasCode ? 'needCode' : 'haveCode'}`)}
        look="text"
        onPress={() => setStep(hasCode ? 'ask' : 'enter')}
      />
    </>
  );
}
