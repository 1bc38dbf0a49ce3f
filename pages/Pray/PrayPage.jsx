import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import {selectIsPaid} from '../../data/store/session';
import {selectSettings} from '../../data/store/settings';
import AskEntry from '../Ask/AskEntry';
import PlansRow from '../Plans/PlansRow';
import PaidBadge from './PaidBadge';
import WrittenPrayers from './WrittenPrayers';

export default function PrayPage(props) {
  const {navigation} = props;
  const {t} = useStrings();
  const {aiEnabled} = useSelector(selectSettings);
  const isPaid = useSelector(selectIsPaid);

  return (
    <Page testID="prayPage">
      <AskEntry />
      <SurfaceCard flush>
        {aiEnabled && (
          <ListRow
            detail={t('createPrayerPage.invitation')}
            icon="creation-outline"
            onPress={() =>
              navigation.navigate(isPaid ? 'CreatePrayer' : 'Paywall')
            }
            title={t('createPrayerPage.title')}
            trailing={isPaid ? undefined : <PaidBadge />}
          />
        )}
        <PlansRow />
      </SurfaceCard>
      <WrittenPrayers />
    </Page>
  );
}
