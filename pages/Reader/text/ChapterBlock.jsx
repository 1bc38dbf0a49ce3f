import Icon from '@react-native-vector-icons/material-design-icons';
import {memo} from 'react';
import {Text, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {inlineControl} from '../../../components/text/inlineControl';
import InlineText from '../../../components/text/InlineText';

const SPAN_STYLES = ['jesus', 'supplied', 'smallCaps', 'emphasis', 'selah'];
const HEADINGS = ['heading', 'subheading', 'division'];
const NO_BREAK_SPACE = '\u00a0';

function verseNumber(verse, look, page) {
  const endVerse = page.endVerses.get(verse);
  const number = endVerse ? `${verse}-${endVerse}` : `${verse}`;
  const signs = [look.bookmarked && 'bookmark', look.hasNote && 'note-text'];
  return (
    <InlineText
      {...inlineControl('checkbox', `${page.verseLabel} ${number}`, () =>
        page.onVerse(verse),
      )}
      aria-checked={look.selected}
      aria-current={look.pointed ? 'location' : undefined}
      key={`number${verse}`}
      style={page.styles.number}
      testID={`readerPage.number.${verse}`}>
      {signs.filter(Boolean).map((sign) => (
        // Paper's icon has a line height, which iOS gives the whole paragraph.
        <Icon
          allowFontScaling
          aria-hidden
          color={page.colors.link}
          key={sign}
          name={sign}
          size={page.styles.signSize}
        />
      ))}
      {number + NO_BREAK_SPACE}
    </InlineText>
  );
}

function lookStyle({color, pointed, selected}, {colors, styles}) {
  const tint = (selected || pointed) && colors.selection;
  const backgroundColor = colors.highlights[color] ?? tint;
  return [
    backgroundColor && {backgroundColor},
    (selected || (pointed && color)) && styles.selected,
  ];
}

function drawSpan(span, index, look, page) {
  const {note, text, verse} = span;
  if (note !== undefined) {
    return (
      <InlineText
        {...inlineControl('link', page.footnoteLabel, () =>
          page.onFootnote(note),
        )}
        key={index}
        style={[page.styles.footnote, look && lookStyle(look, page)]}>
        *
      </InlineText>
    );
  }
  const style = SPAN_STYLES.map((name) => span[name] && page.styles[name]);
  return verse ? (
    <InlineText
      key={index}
      onPress={() => page.onVerse(verse)}
      style={[style, lookStyle(look, page)]}
      suppressHighlighting
      testID={`readerPage.verse.${verse}`}>
      {text}
    </InlineText>
  ) : (
    <InlineText key={index} style={style}>
      {text}
    </InlineText>
  );
}

function ChapterBlock(props) {
  const {block, looks, page} = props;
  const {indent = 0, spans, type} = block;
  const {anchorFor, styles} = page;

  if (type === 'break') {
    return <View style={styles.break} />;
  }

  const pieces = spans.flatMap((span, index) => [
    // Nested text can't be measured on a phone, but a view inside text can.
    span.starts && index > 0 && (
      <View
        collapsable={false}
        key={`anchor${span.verse}`}
        ref={anchorFor(span.verse)}
        style={styles.anchor}
      />
    ),
    span.starts && verseNumber(span.verse, looks[index], page),
    drawSpan(span, index, looks[index], page),
  ]);

  return (
    <Text
      {...(HEADINGS.includes(type) && {role: 'heading', 'aria-level': 2})}
      ref={spans[0]?.starts ? anchorFor(spans[0].verse) : undefined}
      style={[styles.text, styles[type], styles.indented(type, indent)]}>
      {pieces}
    </Text>
  );
}

export default memo(
  ChapterBlock,
  (before, after) =>
    before.block === after.block &&
    before.page === after.page &&
    before.looks.every((look, index) => shallowEqual(look, after.looks[index])),
);
