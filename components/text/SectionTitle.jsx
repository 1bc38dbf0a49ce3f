import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {SPACING} from '../../styles/metrics';

export default function SectionTitle(props) {
  const {children} = props;
  return (
    <Text
      aria-level={2}
      role="heading"
      style={styles.title}
      variant="titleSmall">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {fontWeight: '700', marginTop: SPACING, paddingHorizontal: 5},
});
