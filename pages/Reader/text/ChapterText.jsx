import {startTransition, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import useStrings from '../../../components/hooks/useStrings';
import ChapterBlock from './ChapterBlock';
import {blockStyles} from './blockStyles';

// A long chapter is drawn in parts, so that its first screen needn't wait.
const FIRST_PART_LINES = 45;
const LATER_PART_BLOCKS = 60;
const CHARACTERS_A_LINE = 40;

/** How many blocks fill a screen from the verse that is shown first. */
function firstPartLength(blocks, firstVerse) {
  let count = blocks.findIndex(({spans}) =>
    spans.some(({verse}) => verse === firstVerse),
  );
  count = firstVerse ? Math.max(count, 0) : 0;
  for (let lines = 0; count < blocks.length && lines < FIRST_PART_LINES;) {
    const length = blocks[count++].spans.reduce(
      (sum, {text = ''}) => sum + text.length,
      0,
    );
    lines += Math.ceil(length / CHARACTERS_A_LINE);
  }
  return count;
}

export default function ChapterText(props) {
  const {anchorFor, firstVerse, locale, lookOf, onFootnote, onVerse} = props;
  const {text, textScale} = props;
  const {blocks, verses} = text;
  const {colors} = useTheme();
  const {t} = useStrings();
  const [count, setCount] = useState(() => firstPartLength(blocks, firstVerse));

  useEffect(() => {
    if (count >= blocks.length) {
      return undefined;
    }
    const timer = setTimeout(
      () => startTransition(() => setCount(count + LATER_PART_BLOCKS)),
      50,
    );
    return () => clearTimeout(timer);
  }, [blocks, count]);

  const page = useMemo(
    () => ({
      anchorFor,
      colors,
      endVerses: new Map(verses.map(({verse, endVerse}) => [verse, endVerse])),
      footnoteLabel: t('readerPage.footnote'),
      onFootnote,
      onVerse,
      styles: blockStyles(locale, textScale, colors),
      verseLabel: t('readerPage.verse'),
    }),
    [anchorFor, colors, locale, onFootnote, onVerse, t, textScale, verses],
  );

  return (
    <View lang={locale} testID="readerPage.text">
      {blocks.slice(0, count).map((block, index) => (
        <ChapterBlock
          block={block}
          key={index}
          looks={block.spans.map(({verse}) => verse && lookOf(verse))}
          page={page}
        />
      ))}
    </View>
  );
}
