/**
 * A chapter's layout: its blocks without the verse text, which is stored once,
 * in `verses`. It is JSON, `[[type, indent, ...spans]]`, and a span is one of
 *
 *   [flags, length]  the next characters of the current verse
 *   [flags, 'text']  text outside any verse, such as a heading
 *   'text'           a footnote
 *
 * A number in place of a block stands for that many verses, each plain and on a
 * line of its own. A verse's text is its spans in order, with at most a space between blocks.
 */
export const BLOCK_TYPES = [
  'paragraph',
  'poetry',
  'line',
  'list',
  'heading',
  'subheading',
  'division',
  'parallels',
  'title',
  'stanza',
  'speaker',
  'closing',
  'break',
];

/** A span's flags are one letter for each of these that it has. */
export const FLAG_LETTERS = {
  starts: 'v',
  jesus: 'j',
  supplied: 'a',
  smallCaps: 'c',
  emphasis: 'e',
  selah: 's',
};

const FLAG_NAMES = Object.fromEntries(
  Object.entries(FLAG_LETTERS).map(([name, letter]) => [letter, name]),
);

/** The blocks of a chapter, given its stored layout and its verses. */
export function decodeLayout(layout, verses) {
  let index = -1;
  let offset = 0;

  function takeVerseText(span, length, opensBlock) {
    if (span.starts) {
      index += 1;
      offset = 0;
    } else if (opensBlock && verses[index].text[offset] === ' ') {
      offset += 1;
    }
    const {verse, text} = verses[index];
    // The space between two verses of a paragraph belongs to neither's text.
    span.text = `${text} `.slice(offset, offset + length);
    span.verse = verse;
    offset += span.text.length;
  }

  function decodeBlock([type, indent, ...stored]) {
    let verse;
    const spans = stored.map((entry) => {
      if (typeof entry === 'string') {
        return verse ? {note: entry, verse} : {note: entry};
      }
      const [flags, content] = entry;
      const span = {};
      for (const letter of flags) {
        span[FLAG_NAMES[letter]] = true;
      }
      if (typeof content === 'string') {
        span.text = content;
      } else {
        takeVerseText(span, content, verse === undefined);
        verse = span.verse;
      }
      return span;
    });
    return {type: BLOCK_TYPES[type], ...(indent ? {indent} : {}), spans};
  }

  function plainLine() {
    index += 1;
    const {verse, text} = verses[index];
    offset = text.length;
    return {type: 'line', spans: [{starts: true, text, verse}]};
  }

  return JSON.parse(layout).flatMap((entry) =>
    typeof entry === 'number'
      ? Array.from({length: entry}, plainLine)
      : decodeBlock(entry),
  );
}
