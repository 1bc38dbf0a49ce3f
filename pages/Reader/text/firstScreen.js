import {Dimensions} from 'react-native';

import {column} from '../../../styles/metrics';

// Of the font size: a little under a Latin letter's mean, or a square character.
const LETTER_WIDTH = 0.45;
const SQUARE_WIDTH = 0.85;

/** How many of a chapter's blocks fill the window from `firstVerse` on. */
export function blocksOnFirstScreen(blocks, firstVerse, font) {
  const {height, width} = Dimensions.get('window');
  const characterWidth =
    font.fontSize * (font.fontFamily ? LETTER_WIDTH : SQUARE_WIDTH);
  const charactersALine = Math.min(width, column.maxWidth) / characterWidth;

  const holdsFirstVerse = ({spans}) =>
    spans.some(({verse}) => verse === firstVerse);
  // The first verse may be the last of its block, so that block counts as nothing.
  let count = firstVerse ? blocks.findIndex(holdsFirstVerse) + 1 : 0;
  let linesLeft = height / font.lineHeight;
  while (count < blocks.length && linesLeft > 0) {
    const characters = blocks[count++].spans.reduce(
      (sum, {text = ''}) => sum + text.length,
      0,
    );
    linesLeft -= Math.ceil(characters / charactersALine);
  }
  return count;
}
