import {useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import SchemaForm from '../../components/inputs/SchemaForm';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import Caption from '../../components/text/Caption';
import {postJoin, postLeave} from '../../data/api/church';
import {toastShown} from '../../data/store/appStatus';
import {entitlementLoaded} from '../../data/store/session';
import {joinChurchSchema} from '../../logic/api/church';
import CodeField from '../Account/CodeField';
import SignedInPage from '../Account/SignedInPage';
import PlanEnd from './PlanEnd';
import useChurches from './useChurches';

const pageId = 'churchPage';

const REFUSALS = {
  unknown_code: 'code',
  church_full: 'code',
  church_lapsed: 'code',
};

export default function ChurchPage() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const {t} = useStrings();
  const {churches, error, reload} = useChurches();
  const [leaving, setLeaving] = useState(false);
  const membership = churches?.membership;

  async function change(request) {
    dispatch(entitlementLoaded(await request));
    reload();
  }

  async function join(form) {
    await change(postJoin(form));
    dispatch(toastShown('paywallPage.unlocked'));
  }

  function leave() {
    setLeaving(false);
    attempt(() => change(postLeave()));
  }

  return (
    <SignedInPage testID={pageId}>
      {error && <ErrorNotice error={error} onRetry={reload} />}
      {!churches && !error && <LoadingState />}
      {membership && (
        <SurfaceCard>
          <Text variant="titleLarge">{membership.name}</Text>
          <PlanEnd activeUntil={membership.activeUntil} />
          <ActionButton
            label={t(`${pageId}.leave`)}
            look="outlined"
            onPress={() => setLeaving(true)}
          />
        </SurfaceCard>
      )}
      {membership === null && (
        <SurfaceCard>
          <Text variant="bodyLarge">{t(`${pageId}.intro`)}</Text>
          <SchemaForm
            fieldOf={REFUSALS}
            initialValues={{code: ''}}
            onSubmit={join}
            schema={joinChurchSchema}
            submitLabel={t(`${pageId}.join`)}>
            {(form) => (
              <CodeField
                hint={t(`${pageId}.codeHint`)}
                label={t(`${pageId}.code`)}
                onSubmitEditing={form.submitForm}
              />
            )}
          </SchemaForm>
        </SurfaceCard>
      )}
      <Caption>{t('privacyPage.church.text')}</Caption>
      <ConfirmPopup
        confirmLabel={t(`${pageId}.confirmLeave`)}
        message={t(`${pageId}.leaveWarning`)}
        onClose={() => setLeaving(false)}
        onConfirm={leave}
        title={t(`${pageId}.leave`)}
        visible={leaving}
      />
    </SignedInPage>
  );
}
