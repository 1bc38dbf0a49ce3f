import {memo} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import InlineText from '../../components/text/InlineText';
import {rangeOfVerses} from '../../logic/bible/selection';
import {formatReference} from '../../logic/references/format';
import {SPACING} from '../../styles/metrics';

function markedText({matches, text}, style) {
  const pieces = [];
  let position = 0;
  for (const [start, end] of matches) {
    pieces.push(
      text.slice(position, start),
      <InlineText key={start} style={style} testID="searchPage.match">
        {text.slice(start, end)}
      </InlineText>,
    );
    position = end;
  }
  return [...pieces, text.slice(position)];
}

/** Drawn anew at each keystroke, so it takes its `look` ready-made. */
function ResultRow(props) {
  const {look, onOpen, result} = props;
  const range = rangeOfVerses(result, [result]);

  return (
    <Pressable
      onPress={() => onOpen(range)}
      role="button"
      style={({pressed}) => [styles.row, look.row, pressed && look.pressed]}
      testID="searchPage.result">
      <InlineText style={[styles.text, look.reference]}>
        {formatReference([range], look.locale)}
      </InlineText>
      <InlineText lang={look.textLocale} style={[styles.text, look.text]}>
        {markedText(result, look.match)}
      </InlineText>
    </Pressable>
  );
}

export default memo(ResultRow);

const styles = StyleSheet.create({
  row: {borderRadius: SPACING, gap: 2, padding: SPACING * 1.2},
  // The browser would centre the text of a button.
  text: {textAlign: 'left'},
});
