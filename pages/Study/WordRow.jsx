import {memo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS, SPACING} from '../../styles/metrics';
import OriginalText from './OriginalText';

/** Built from bare parts: Psalm 119 scrolls over a thousand of these. */
function WordRow(props) {
  const {endsVerse, isHebrew, onPress, word} = props;
  const {colors, fonts} = useTheme();
  const soft = {color: colors.softInk};

  return (
    <Pressable
      onPress={() => onPress(word)}
      role="button"
      style={({pressed}) => [
        styles.row,
        isHebrew && styles.mirrored,
        endsVerse && styles.last,
        {
          backgroundColor: pressed ? colors.tint : colors.card,
          borderColor: colors.divider,
        },
      ]}
      testID="studyPage.word">
      <View style={styles.original}>
        <OriginalText isHebrew={isHebrew} size={19}>
          {word.original}
        </OriginalText>
        <Text style={[fonts.bodyMedium, soft, isHebrew && styles.toRight]}>
          {word.transliteration}
        </Text>
      </View>
      <Text lang="en" style={[styles.meaning, fonts.bodySmall, soft]}>
        <Text style={[fonts.titleMedium, {color: colors.ink}]}>
          {word.gloss}
        </Text>
        {`\n${word.grammar}`}
      </Text>
    </Pressable>
  );
}

export default memo(WordRow);

const styles = StyleSheet.create({
  last: {
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    marginBottom: SPACING,
  },
  meaning: {flexBasis: 130, flexGrow: 1, flexShrink: 1},
  mirrored: {flexDirection: 'row-reverse'},
  original: {maxWidth: '100%', minWidth: '40%'},
  row: {
    alignItems: 'center',
    borderTopWidth: 1,
    columnGap: SPACING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING * 1.5,
    paddingVertical: SPACING * 0.7,
  },
  toRight: {textAlign: 'right'},
});
