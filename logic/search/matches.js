import {firstAtLeast} from './positions.js';
import {tokenize} from './tokens.js';

/** `[start, end]` spans of the text of a verse that begins at `verseStart`. */
export function findMatches(text, verseStart, hits) {
  const tokens = tokenize(text);
  const places = tokens.map((token) => verseStart + token.position);
  const lastPlace = places[places.length - 1];

  const spans = [];
  for (const {positions, width} of hits) {
    let index = firstAtLeast(positions, verseStart);
    for (; index < positions.length && positions[index] <= lastPlace; index++) {
      const first = firstAtLeast(places, positions[index]);
      const last = firstAtLeast(places, positions[index] + width) - 1;
      spans.push([tokens[first].start, tokens[last].end]);
    }
  }
  return mergeSpans(spans);
}

function mergeSpans(spans) {
  const merged = [];
  for (const span of spans.sort((a, b) => a[0] - b[0])) {
    const previous = merged[merged.length - 1];
    if (previous && span[0] <= previous[1]) {
      previous[1] = Math.max(previous[1], span[1]);
    } else {
      merged.push(span);
    }
  }
  return merged;
}
