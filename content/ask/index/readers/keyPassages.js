/** Well-known passages, described as readers ask for them. */
import {rangesIn, readTable} from '../tables.js';
import {linkTo} from '../verseOrder.js';

const TABLES = ['oldTestament', 'newTestament', 'books', 'teaching', 'living'];
const LATER_PASSAGE = 0.95;

/** "his father/mother" is two wordings. */
function alternatives(wording) {
  const [choices] = /[\w-]+(?:\/[\w-]+)+/.exec(wording) ?? [];
  return choices
    ? choices.split('/').map((word) => wording.replace(choices, word))
    : [wording];
}

/** A document for each wording of a row, and one for them all together. */
function rowDocuments([references, described]) {
  const links = rangesIn(references).map((range, rank) =>
    linkTo(range, LATER_PASSAGE ** rank),
  );
  const wordings = new Set([
    ...described.split(';').flatMap(alternatives),
    described,
  ]);
  return [...wordings].map((wording) => ({text: {en: wording}, links}));
}

export const readKeyPassages = () =>
  TABLES.flatMap((name) => readTable(`keyPassages/${name}.txt`)).flatMap(
    rowDocuments,
  );
