import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import Caption from '../../components/text/Caption';
import {RADIUS, SPACING} from '../../styles/metrics';
import OriginalText from './OriginalText';

function WordRow(props) {
  const {endsVerse, isHebrew, onPress, word} = props;
  const {colors} = useTheme();
  const surface = {backgroundColor: colors.card, borderColor: colors.divider};

  return (
    <TouchableRipple
      onPress={() => onPress(word)}
      role="button"
      style={[styles.row, surface, endsVerse && styles.last]}
      testID="studyPage.word">
      <View style={[styles.sides, isHebrew && styles.mirrored]}>
        <View style={styles.original}>
          <OriginalText isHebrew={isHebrew} size={19}>
            {word.original}
          </OriginalText>
          <Caption style={isHebrew && styles.toRight}>
            {word.transliteration}
          </Caption>
        </View>
        <View lang="en" style={styles.meaning}>
          <Text variant="titleMedium">{word.gloss}</Text>
          <Caption variant="bodySmall">{word.grammar}</Caption>
        </View>
      </View>
    </TouchableRipple>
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
  row: {borderTopWidth: 1},
  sides: {
    alignItems: 'center',
    columnGap: SPACING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING * 1.5,
    paddingVertical: SPACING * 0.7,
  },
  toRight: {textAlign: 'right'},
});
