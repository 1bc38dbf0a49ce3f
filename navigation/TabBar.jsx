import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import useStrings from '../components/hooks/useStrings';
import Glyph from '../components/text/Glyph';
import {FONT_SCALE} from '../styles/fontScale';
import {SPACING, column} from '../styles/metrics';
import {TAB_SCREENS} from './screens';

// Five labels share the width, so they grow only a little with the text size.
const MAX_LABEL_SCALE = 1.1;

export default function TabBar(props) {
  const {insets, navigation, state} = props;
  const {colors} = useTheme();
  const {t} = useStrings();

  return (
    <View style={{backgroundColor: colors.bar, paddingBottom: insets.bottom}}>
      <View role="tablist" style={styles.row}>
        {TAB_SCREENS.map(({icon, name, title}, index) => {
          const chosen = index === state.index;
          return (
            <TouchableRipple
              aria-label={t(title)}
              aria-selected={chosen}
              key={name}
              onPress={() => navigation.navigate(name)}
              role="tab"
              style={styles.tab}>
              <>
                <View
                  style={[
                    styles.pill,
                    chosen && {backgroundColor: colors.page},
                  ]}>
                  <Glyph
                    color={chosen ? colors.link : colors.ink}
                    name={icon}
                  />
                </View>
                <Text
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  style={[styles.label, chosen && styles.chosenLabel]}>
                  {t(title)}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chosenLabel: {fontWeight: '700'},
  label: {
    fontSize: 12 * Math.min(FONT_SCALE, MAX_LABEL_SCALE),
    maxWidth: '100%',
    textAlign: 'center',
  },
  pill: {borderRadius: SPACING * 2, paddingHorizontal: 16, paddingVertical: 3},
  row: {...column, flexDirection: 'row'},
  tab: {alignItems: 'center', flex: 1, gap: 1, paddingVertical: 6},
});
