import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import Glyph from '../../components/text/Glyph';
import SerifText from '../../components/text/SerifText';
import {findTranslation} from '../../logic/bible/translations';
import {SPACING} from '../../styles/metrics';

const LONG_VERSE = 200;

/** The day's verse above its citation, for a card that opens it. */
export default function DayVerse(props) {
  const {citation, day} = props;
  const {colors} = useTheme();
  return (
    <View style={styles.verse}>
      <SerifText
        locale={findTranslation(day.translationId).locale}
        size={day.verseText.length > LONG_VERSE ? 18 : 21}
        testID="todayPage.verse">
        {day.verseText}
      </SerifText>
      <View style={styles.citation}>
        <Text style={[styles.label, {color: colors.link}]} variant="titleSmall">
          {citation}
        </Text>
        <Glyph name="chevron-right" size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  citation: {alignItems: 'center', flexDirection: 'row'},
  label: {flexShrink: 1, fontWeight: '700'},
  verse: {gap: SPACING * 0.8},
});
