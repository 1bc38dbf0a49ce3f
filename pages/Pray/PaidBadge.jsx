import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import useIsCramped from '../../components/hooks/useIsCramped';
import useStrings from '../../components/hooks/useStrings';
import Glyph from '../../components/text/Glyph';
import {RADIUS, SPACING} from '../../styles/metrics';

export default function PaidBadge() {
  const {colors} = useTheme();
  const {t} = useStrings();
  if (useIsCramped()) {
    return (
      <View accessible aria-label={t('prayPage.paid')} role="img">
        <Glyph name="lock-outline" />
      </View>
    );
  }
  return (
    <View
      style={[styles.badge, {backgroundColor: colors.tint}]}
      testID="paidBadge">
      <Glyph name="lock-outline" size={14} />
      <Text style={[styles.label, {color: colors.link}]} variant="labelMedium">
        {t('prayPage.paid')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS,
    flexDirection: 'row',
    gap: SPACING / 3,
    maxWidth: '45%',
    paddingHorizontal: SPACING * 0.8,
    paddingVertical: SPACING / 3,
  },
  label: {flexShrink: 1},
});
