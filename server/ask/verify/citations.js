import {findReferences} from '../../../logic/references/find.js';

const CONNECTOR =
  /^\s*[,;，；、]?\s*(?:and|or|y|e|o|ou|at|&|및|과|와|그리고|和|与|與|及|以及)?\s*$/;

/** "(Hezekiah 3)" and "(Ezequias 3.1)": only the brackets make them citations. */
const BRACKETED =
  /(?<=[(;] ?)(?:[1-4] )?\p{Lu}\p{L}{2,} \d{1,3}(?:[.,]\d{1,3}(?:-\d{1,3})?)?(?=[;)])/gu;

function unknownBooksIn(prose, known) {
  return [...prose.matchAll(BRACKETED)]
    .map(({0: {length}, index}) => ({index, length, ranges: []}))
    .filter(({index, length}) =>
      known.every(
        (other) =>
          other.index >= index + length || other.index + other.length <= index,
      ),
    );
}

/** In 《约翰福音》10:11 the citation holds the closing mark, so it takes both. */
function withTitleMark(prose, citation) {
  const {index, length} = citation;
  return prose[index - 1] === '《' &&
    prose.slice(index, index + length).includes('》')
    ? {...citation, index: index - 1, length: length + 1}
    : citation;
}

/** A note may also cite confessions, and books outside the 66, as plain text. */
function findCitations(prose, locales, isNote) {
  const found = findReferences(prose, {locales}).map((citation) =>
    withTitleMark(prose, citation),
  );
  return isNote
    ? found.filter(({outsideCanon}) => !outsideCanon)
    : [...found, ...unknownBooksIn(prose, found)].sort(
        (a, b) => a.index - b.index,
      );
}

/** Citations that follow one another, as in "John 1:1, Mark 2:2 and Jude 3". */
function groupRuns(prose, found) {
  const runs = [];
  for (const citation of found) {
    const last = runs.at(-1);
    const end = citation.index + citation.length;
    if (last && CONNECTOR.test(prose.slice(last.end, citation.index))) {
      Object.assign(last, {end, ranges: [...last.ranges, ...citation.ranges]});
      last.hasInvented ||= citation.ranges.length === 0;
    } else {
      const {index: start, ranges} = citation;
      runs.push({start, end, ranges, hasInvented: ranges.length === 0});
    }
  }
  return runs;
}

/**
 * Puts a marker in place of each run of citations. Its atom holds the `ranges`
 * that have text in the reader's translation and their `passages`, and
 * `hasLost` if others were dropped.
 */
export async function markCitations(prose, {scripture, isNote}, markers) {
  const found = findCitations(prose, [scripture.locale, 'en'], isNote);
  let marked = '';
  let at = 0;
  for (const {start, end, ranges, hasInvented} of groupRuns(prose, found)) {
    const read = await Promise.all(ranges.map(scripture.read));
    const atom = {
      ranges: ranges.filter((range, index) => read[index]),
      passages: read.filter(Boolean),
      hasLost: hasInvented || read.includes(null),
    };
    marked += prose.slice(at, start) + markers.mark(atom);
    at = end;
  }
  return marked + prose.slice(at);
}
