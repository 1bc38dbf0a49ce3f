import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {SPACING} from '../../styles/metrics';
import Headline from '../layout/Headline';
import Glyph from '../text/Glyph';

export default function EmptyState(props) {
  const {children, icon, message, title} = props;
  return (
    <View style={styles.state}>
      <Glyph name={icon} size={48} />
      {title && <Headline style={styles.centred}>{title}</Headline>}
      <Text style={styles.centred} variant="bodyLarge">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {maxWidth: '100%', textAlign: 'center'},
  state: {
    alignItems: 'center',
    gap: SPACING * 1.5,
    paddingHorizontal: SPACING,
    paddingVertical: SPACING * 4,
  },
});
