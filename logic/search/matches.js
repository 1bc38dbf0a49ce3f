import {blockOf, firstAtLeast} from './positions.js';
import {tokenize} from './tokens.js';

/** For each of `verses`, its hits as `{offset, width}` from the verse's start. */
export function hitsByVerse({starts, verseOfBlock}, verses, hits) {
  const found = new Map(verses.map((verse) => [verse, []]));
  const from = starts[verses.reduce((a, b) => Math.min(a, b), Infinity)];
  const to = starts[verses.reduce((a, b) => Math.max(a, b), 0) + 1];
  for (const {positions, width} of hits) {
    const end = firstAtLeast(positions, to);
    for (let index = firstAtLeast(positions, from); index < end; index++) {
      const verse = verseOfBlock[blockOf(positions[index])];
      found.get(verse)?.push({offset: positions[index] - starts[verse], width});
    }
  }
  return found;
}

/** The `[start, end]` spans of a verse's printed text that its hits cover. */
export function findMatches(text, verseHits) {
  const tokens = tokenize(text);
  const offsets = tokens.map((token) => token.position);
  const spans = [];
  for (const {offset, width} of verseHits.sort((a, b) => a.offset - b.offset)) {
    const {start} = tokens[firstAtLeast(offsets, offset)];
    const {end} = tokens[firstAtLeast(offsets, offset + width) - 1];
    const previous = spans[spans.length - 1];
    if (previous && start <= previous[1]) {
      previous[1] = Math.max(previous[1], end);
    } else {
      spans.push([start, end]);
    }
  }
  return spans;
}
