import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import EmailField from '../../components/inputs/EmailField';
import PasswordField from '../../components/inputs/PasswordField';
import SchemaForm from '../../components/inputs/SchemaForm';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import {postSignIn, postSignUp} from '../../data/api/accounts';
import {
  openSession,
  selectIsExpired,
  selectUser,
} from '../../data/store/session';
import {signInSchema, signUpSchema} from '../../logic/api/accounts';
import RemadeAccountChoice from './RemadeAccountChoice';
import ResetForm from './ResetForm';

const pageId = 'signInPage';

const MODES = {
  signIn: {post: postSignIn, schema: signInSchema},
  signUp: {post: postSignUp, schema: signUpSchema},
};

export default function SignInPage(props) {
  const {navigation} = props;
  const dispatch = useDispatch();
  const {t} = useStrings();
  const user = useSelector(selectUser);
  const isExpired = useSelector(selectIsExpired);
  const [mode, setMode] = useState('signIn');
  // The address goes along to the reset form and back.
  const [email, setEmail] = useState(user?.email ?? '');
  const [isResetting, setIsResetting] = useState(false);
  const [remade, setRemade] = useState(null);

  function leave() {
    // On a slow line, the reader may have gone on to another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function enter(session) {
    if (user?.email === session.user.email && user.id !== session.user.id) {
      setRemade(session);
    } else {
      await dispatch(openSession(session));
      leave();
    }
  }

  if (remade) {
    return (
      <Page testID={pageId}>
        <RemadeAccountChoice onDone={leave} session={remade} />
      </Page>
    );
  }

  if (isResetting) {
    return (
      <Page testID={pageId}>
        <ResetForm email={email} onSession={enter} />
        <ActionButton
          label={t('resetForm.back')}
          look="text"
          onPress={() => setIsResetting(false)}
        />
      </Page>
    );
  }

  return (
    <Page testID={pageId}>
      {isExpired && <NoticeBanner message={t(`${pageId}.expired`)} />}
      <ChoiceChips
        label={t(`${pageId}.title`)}
        onChange={setMode}
        options={Object.keys(MODES).map((value) => ({
          value,
          label: t(`${pageId}.modes.${value}`),
        }))}
        value={mode}
      />
      <SurfaceCard>
        <SchemaForm
          fieldOf={{email_taken: 'email', password_too_common: 'password'}}
          initialValues={{email, password: ''}}
          onSubmit={async (form) => enter(await MODES[mode].post(form))}
          schema={MODES[mode].schema}
          submitLabel={t(`${pageId}.${mode}`)}>
          {(form) => (
            <>
              <EmailField />
              <PasswordField
                isNew={mode === 'signUp'}
                label={t(`${pageId}.password`)}
                name="password"
                onSubmitEditing={form.submitForm}
              />
              {mode === 'signIn' && (
                <ActionButton
                  label={t(`${pageId}.forgot`)}
                  look="text"
                  onPress={() => {
                    setEmail(form.values.email);
                    setIsResetting(true);
                  }}
                />
              )}
            </>
          )}
        </SchemaForm>
      </SurfaceCard>
      <Caption>{t('onboardingPage.accountHint')}</Caption>
      <ActionButton
        icon="shield-lock-outline"
        label={t('privacyPage.title')}
        look="text"
        onPress={() => navigation.navigate('Privacy')}
      />
    </Page>
  );
}
