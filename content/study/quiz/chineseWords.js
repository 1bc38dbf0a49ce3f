const segmenter = new Intl.Segmenter('zh', {granularity: 'word'});
// Pronouns, particles and prepositions, which join no noun into a compound.
const GRAMMATICAL =
  /[^\p{sc=Han}]|^$|[的之和与與或并並在从從到向对對用把将將被给給为為如像是有了着著们們我你他她祂它这這那就都也必要却卻所啊说說]/u;

export const isGrammatical = (character) => GRAMMATICAL.test(character);

export const standsAlone = ({before, after}) =>
  isGrammatical(before) && isGrammatical(after);

/**
 * Whether the characters at a place are a word, and not part of a longer one.
 * The segmenter's dictionary lacks the Bible's compounds, such as 盐海, and
 * leaves them as single characters, so one of those must also stand alone.
 */
export function isChineseWord(text, word, place) {
  if (word.length === 1 && !standsAlone(place)) {
    return false;
  }
  const segments = segmenter.segment(text);
  return [place.index, place.index + word.length].every(
    (index) => (segments.containing(index)?.index ?? index) === index,
  );
}
