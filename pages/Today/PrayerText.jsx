import {StyleSheet, View} from 'react-native';

import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import SerifText from '../../components/text/SerifText';
import {SPACING} from '../../styles/metrics';

/** One of our own prayers, with the note that a model wrote it. */
export default function PrayerText(props) {
  const {t} = useStrings();
  return (
    <View style={styles.prayer}>
      <SerifText testID="todayPage.prayer" {...props} />
      <Caption variant="bodySmall">{t('todayPage.modelWritten')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  prayer: {gap: SPACING / 2},
});
