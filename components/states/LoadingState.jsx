import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import {SPACING} from '../../styles/metrics';
import useStrings from '../hooks/useStrings';

export default function LoadingState() {
  const {colors} = useTheme();
  const {t} = useStrings();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {padding: SPACING * 4},
});
