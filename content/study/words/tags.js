import {memoize} from '../../memoize.js';

const VERSE_LINE = /^\w{3}\.(\d+)\.(\d+)/;
const WORD_DIVIDER = '; ';

/** A word's bare letters, by which the two sets of words are joined. */
export const lettersOf = memoize((word) =>
  word
    .replace(/[\\׃].*/, '')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^א-תα-ω]/g, ''),
);

/** Braces mark the main part of a Hebrew word, among its affixes. */
const mainPart = memoize((cell) =>
  (/\{(.*?)\}/.exec(cell)?.[1] ?? cell).replaceAll('_', ' ').trim(),
);

const strongOf = memoize((cell) =>
  mainPart(cell).replace(/^(.)0*(\d+).*/, '$1$2'),
);

function tagsInRow(row) {
  const [, , strongs, words, lemmas, meanings, sounds, codes, numbers] =
    row.split('\t');
  const all = words?.split(WORD_DIVIDER) ?? [];
  // A cell that doesn't pair off with the words can't be shared among them.
  const at = (cell = '', index) => {
    const parts = cell.includes(WORD_DIVIDER)
      ? cell.split(WORD_DIVIDER)
      : [cell];
    return parts.length === all.length ? parts[index].trim() : '';
  };
  return all.map((word, index) => ({
    letters: lettersOf(word),
    strong: strongOf(at(strongs, index)),
    lemma: mainPart(at(lemmas, index)),
    lemmaGloss: mainPart(at(meanings, index)),
    transliteration: at(sounds, index),
    code: at(codes, index),
    position: Number(/\d+/.exec(at(numbers, index))?.[0]),
  }));
}

/**
 * A book's tags as `{chapter, verse, tags}`, in the order of its verses. The
 * tags of a verse follow the Arabic, not the original.
 */
export function readTags(text) {
  const verses = [];
  for (const line of text.split('\n')) {
    const [, chapter, verse] = VERSE_LINE.exec(line) ?? [];
    if (chapter) {
      verses.push({chapter: Number(chapter), verse: Number(verse), tags: []});
    } else if (line.includes('\t') && verses.length > 0) {
      verses.at(-1).tags.push(...tagsInRow(line));
    }
  }
  return verses;
}

const narrowed = (tags, test) => (tags.some(test) ? tags.filter(test) : tags);

/**
 * What the tags of a verse, or else of its neighbours, say of a word. Where
 * several tags could be the word's, only what they agree on is given.
 */
export function tagOf(word, [own, ...neighbours]) {
  const letters = lettersOf(word.text);
  const fitsCode = ({code}) => code.startsWith(word.morph);
  const isSame = (tag) => tag.letters === letters;
  const isPlaced = (tag) => tag.position === word.position;

  let tags = own.filter(isSame);
  if (!tags.some(fitsCode)) {
    const beside = neighbours.flat().filter(isSame).filter(fitsCode);
    tags = beside.length > 0 ? beside : tags.filter(isPlaced);
  }
  const [first = {}, ...others] = narrowed(narrowed(tags, fitsCode), isPlaced);
  return others.length === 0
    ? first
    : Object.fromEntries(
        Object.entries(first).filter(([field, value]) =>
          others.every((other) => other[field] === value),
        ),
      );
}
