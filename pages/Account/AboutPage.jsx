import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import EmptyState from '../../components/states/EmptyState';
import Caption from '../../components/text/Caption';
import {appVersion} from '../../data/device/appVersion';

const pageId = 'aboutPage';

export default function AboutPage() {
  const {t} = useStrings();
  return (
    <Page testID={pageId}>
      <SurfaceCard flush>
        <EmptyState
          icon="book-open-page-variant-outline"
          message={t(`${pageId}.purpose`)}
          title={t('common.appName')}>
          <Caption>{t(`${pageId}.version`, {version: appVersion()})}</Caption>
        </EmptyState>
      </SurfaceCard>
      <Caption>{t('licencesPage.ownWork')}</Caption>
    </Page>
  );
}
