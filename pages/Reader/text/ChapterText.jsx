import {startTransition, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import useStrings from '../../../components/hooks/useStrings';
import ChapterBlock from './ChapterBlock';
import {blockStyles} from './blockStyles';
import {blocksOnFirstScreen} from './firstScreen';

// A long chapter is drawn in parts, so that its first screen needn't wait.
const LATER_PART_BLOCKS = 30;

export default function ChapterText(props) {
  const {anchorFor, firstVerse, locale, lookOf, onFootnote, onVerse} = props;
  const {drawsWhole, text, textScale} = props;
  const {blocks, verses} = text;
  const {colors} = useTheme();
  const {t} = useStrings();
  const styles = blockStyles(locale, textScale, colors);
  const [count, setCount] = useState(() =>
    blocksOnFirstScreen(blocks, firstVerse, styles.text),
  );

  useEffect(() => {
    if (!drawsWhole || count >= blocks.length) {
      return undefined;
    }
    const timer = setTimeout(
      () => startTransition(() => setCount(count + LATER_PART_BLOCKS)),
      50,
    );
    return () => clearTimeout(timer);
  }, [blocks, count, drawsWhole]);

  const page = useMemo(
    () => ({
      anchorFor,
      colors,
      endVerses: new Map(verses.map(({verse, endVerse}) => [verse, endVerse])),
      footnoteLabel: t('readerPage.footnote'),
      onFootnote,
      onVerse,
      styles,
      verseLabel: t('readerPage.verse'),
    }),
    [anchorFor, colors, onFootnote, onVerse, styles, t, verses],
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
