import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {RADIUS, SPACING} from '../../styles/metrics';
import Glyph from '../text/Glyph';

/** A message in the flow of a page; its children are what to do about it. */
export default function NoticeBanner(props) {
  const {children, icon = 'information-outline', message, testID} = props;
  const {colors} = useTheme();
  return (
    <View
      style={[styles.banner, {backgroundColor: colors.notice}]}
      testID={testID}>
      <View style={styles.row}>
        <Glyph color={colors.ink} name={icon} size={22} />
        <Text role="alert" style={styles.message} variant="bodyLarge">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADIUS, gap: SPACING, padding: SPACING * 1.2},
  message: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', gap: SPACING},
});
