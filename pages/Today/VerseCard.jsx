import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import IconAction from '../../components/buttons/IconAction';
import useSharing from '../../components/hooks/useSharing';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import {SPACING} from '../../styles/metrics';
import DayVerse from './DayVerse';
import Painting from './Painting';
import PrayerText from './PrayerText';
import useDayVerse from './useDayVerse';

const pageId = 'todayPage';

export default function VerseCard(props) {
  const {day} = props;
  const {citation, open} = useDayVerse(day);
  const {share} = useSharing();
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  return (
    <SurfaceCard flush>
      <TouchableRipple
        onPress={open}
        role="button"
        testID={`${pageId}.verseCard`}>
        <View>
          <Painting day={day} />
          <View style={styles.verse}>
            <DayVerse citation={citation} day={day} />
          </View>
        </View>
      </TouchableRipple>
      <View style={[styles.prayer, {borderColor: colors.divider}]}>
        <View style={styles.heading}>
          <Text
            aria-level={2}
            role="heading"
            style={styles.title}
            variant="titleSmall">
            {t(`${pageId}.prayer`)}
          </Text>
          <IconAction
            icon="share-variant-outline"
            label={t(`${pageId}.shareVerse`)}
            onPress={() => share(`${day.verseText}\n${citation}`)}
            size={20}
          />
        </View>
        <PrayerText locale={locale} size={16}>
          {day.shortPrayers[locale]}
        </PrayerText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flexDirection: 'row', marginRight: -SPACING},
  prayer: {borderTopWidth: 1, padding: SPACING * 1.5, paddingTop: 0},
  title: {flex: 1, fontWeight: '700'},
  verse: {padding: SPACING * 1.5},
});
