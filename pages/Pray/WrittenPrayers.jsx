import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import useToday from '../../components/hooks/useToday';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import Caption from '../../components/text/Caption';
import SectionTitle from '../../components/text/SectionTitle';
import {learnOpens, selectOpened} from '../../data/store/pray/opens';
import {selectIsPaid, selectIsSignedIn} from '../../data/store/session';
import {freeOpensLeft} from '../../logic/pray/rules';
import {fromWire} from '../../logic/references/wire';
import LibraryStatus from './LibraryStatus';
import PaidBadge from './PaidBadge';
import useLibrary from './useLibrary';

const pageId = 'prayPage';

const ICONS = {
  worry: 'weather-windy',
  grief: 'candle',
  gratitude: 'flower-tulip-outline',
  morning: 'weather-sunset-up',
  evening: 'weather-night',
  forgiveness: 'water-outline',
  healing: 'hand-heart-outline',
  guidance: 'compass-outline',
  family: 'home-heart',
  work: 'briefcase-outline',
  loneliness: 'lighthouse-on',
  strength: 'shield-outline',
};

export default function WrittenPrayers() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const labelOf = useReferenceLabel();
  const today = useToday();
  const {t} = useStrings();
  const isPaid = useSelector(selectIsPaid);
  const isSignedIn = useSelector(selectIsSignedIn);
  const opened = useSelector((state) => selectOpened(state, today));
  const list = useLibrary('prayerList');

  useEffect(() => {
    const abort = new AbortController();
    if (isFocused && isSignedIn && !isPaid) {
      // Without the server, the device's own count stands.
      dispatch(learnOpens(today, abort.signal)).catch(() => {});
    }
    return () => abort.abort();
  }, [dispatch, isFocused, isPaid, isSignedIn, today]);

  function rowOf({freeTier, id, reference, theme}) {
    const isLocked = !freeTier && !isPaid;
    const isOpened = !isPaid && opened.includes(id);
    return (
      <ListRow
        detail={
          isOpened ? t(`${pageId}.openToday`) : labelOf(fromWire(reference))
        }
        icon={ICONS[id] ?? 'hands-pray'}
        key={id}
        onPress={() =>
          isLocked
            ? navigation.navigate('Paywall')
            : navigation.navigate('Prayer', {id})
        }
        testID={`${pageId}.prayer.${id}`}
        title={theme}
        trailing={isLocked ? <PaidBadge /> : undefined}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t(`${pageId}.written`)}</SectionTitle>
      {!isPaid && (
        <Caption style={styles.aside}>
          {t(`${pageId}.freeLeft`, {left: freeOpensLeft(opened)})}
        </Caption>
      )}
      <LibraryStatus {...list} />
      {list.content && (
        <SurfaceCard flush>{list.content.map(rowOf)}</SurfaceCard>
      )}
      <Caption style={styles.aside}>{t(`${pageId}.modelWritten`)}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  aside: {paddingHorizontal: 5},
});
