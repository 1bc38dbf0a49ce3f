import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import AboutRows from './AboutRows';
import AccountRows from './AccountRows';
import AiRows from './AiRows';
import DailyRows from './DailyRows';
import ReadingRows from './ReadingRows';

export default function MorePage() {
  return (
    <Page testID="morePage">
      <SurfaceCard flush>
        <ReadingRows />
      </SurfaceCard>
      <SurfaceCard flush>
        <DailyRows />
        <AiRows />
      </SurfaceCard>
      <SurfaceCard flush>
        <AccountRows />
      </SurfaceCard>
      <SurfaceCard flush>
        <AboutRows />
      </SurfaceCard>
    </Page>
  );
}
