import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import {selectDevotionalDoneOn} from '../../data/store/daily/habit';
import {leadsWithReadings, readingMinutes} from '../../logic/daily/reading';
import {fromWire} from '../../logic/references/wire';

const pageId = 'todayPage';

export default function DevotionalCard(props) {
  const {date, day} = props;
  const navigation = useNavigation();
  const isDone = useSelector(selectDevotionalDoneOn) === date;
  const labelOf = useReferenceLabel();
  const {t, locale} = useStrings();
  const contents = leadsWithReadings(day, locale)
    ? t(`${pageId}.readings`, {minutes: readingMinutes(day.readings)})
    : labelOf(fromWire(day.passageRef), day.translationId);
  return (
    <SurfaceCard flush>
      <ListRow
        detail={isDone ? t('devotionalPage.done') : contents}
        icon={isDone ? 'check-circle' : 'book-open-page-variant-outline'}
        onPress={() => navigation.navigate('Devotional')}
        testID={`${pageId}.devotional`}
        title={t(`${pageId}.devotional`)}
      />
    </SurfaceCard>
  );
}
