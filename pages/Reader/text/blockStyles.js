import {lruMemoize} from '@reduxjs/toolkit';
import {Platform, StyleSheet} from 'react-native';

import {SCRIPTURE_FONTS} from '../../../styles/metrics';
import {scriptureFont} from '../../../styles/theme';

const TEXT_SIZE = 18;
const onWeb = (style) => Platform.OS === 'web' && style;

/** The styles of a chapter's blocks and spans, by their names in the file. */
export const blockStyles = lruMemoize((locale, textScale, colors) => {
  const font = scriptureFont(locale, TEXT_SIZE * textScale);
  const em = font.fontSize;
  // Hangul and Han have no italics.
  const italic = font.fontFamily ? {fontFamily: SCRIPTURE_FONTS.italic} : {};
  const bold = font.fontFamily
    ? {fontFamily: SCRIPTURE_FONTS.bold}
    : {fontWeight: '700'};
  const aside = {...italic, color: colors.softInk, fontSize: em * 0.9};
  const step = Math.min(em, TEXT_SIZE * 1.2);
  // Phones can't hang a line's continuation.
  const hanging = Platform.OS === 'web' ? step * 1.5 : 0;
  const hung = onWeb({paddingLeft: hanging, textIndent: -hanging});

  const styles = StyleSheet.create({
    text: {
      ...font,
      color: colors.ink,
    },
    paragraph: {marginVertical: em * 0.3},
    line: {marginVertical: em * 0.25},
    poetry: {...hung},
    list: {...hung},
    break: {height: em * 0.7},
    heading: {...bold, marginBottom: em * 0.2, marginTop: em},
    subheading: {...italic, marginTop: em * 0.6},
    division: {...bold, marginTop: em * 0.6, textAlign: 'center'},
    parallels: {...aside, fontSize: em * 0.75, lineHeight: em * 1.2},
    title: {...aside, marginVertical: em * 0.4},
    stanza: {
      ...bold,
      color: colors.link,
      marginTop: em * 0.8,
      textAlign: 'center',
      // A name that opens with its Hebrew letter would run from the right.
      writingDirection: 'ltr',
    },
    speaker: {...aside, marginTop: em * 0.6},
    closing: {...aside, marginTop: em * 0.6},

    jesus: {color: colors.wordsOfJesus},
    supplied: italic,
    emphasis: bold,
    selah: italic,
    smallCaps: {fontVariant: ['small-caps']},

    anchor: {height: 1, width: 0, ...onWeb({verticalAlign: 'top'})},
    number: {
      ...bold,
      color: colors.link,
      fontSize: em * 0.62,
      ...onWeb({lineHeight: 0, verticalAlign: '0.4em'}),
    },
    footnote: {...bold, color: colors.link},
    selected: {textDecorationLine: 'underline', textDecorationStyle: 'dotted'},
  });

  return {
    ...styles,
    signSize: em * 0.8,
    indented: (type, indent) => {
      const steps = type === 'poetry' ? indent - 1 : indent;
      return steps > 0 && {marginLeft: steps * step};
    },
  };
});
