import ActionButton from '../components/buttons/ActionButton';
import useStrings from '../components/hooks/useStrings';
import Page from '../components/layout/Page';
import PageHeader from '../components/layout/PageHeader';
import EmptyState from '../components/states/EmptyState';
import {takeOverStorage} from '../data/device/storageAccess';

const pageId = 'otherTabPage';

export default function OtherTabPage() {
  const {t} = useStrings();
  return (
    <>
      <PageHeader title={t('common.appName')} />
      <Page testID={pageId}>
        <EmptyState icon="tab" message={t('errors.other_tab')}>
          <ActionButton
            label={t(`${pageId}.useHere`)}
            onPress={takeOverStorage}
          />
        </EmptyState>
      </Page>
    </>
  );
}
