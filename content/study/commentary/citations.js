import {bookName} from '../../../logic/bible/bookNames.js';
import {findReferences} from '../../../logic/references/find.js';
import {toWire} from '../../../logic/references/wire.js';

// Henry leaves out the book ("ch. 13:13"), or the chapter too ("verse 24").
const RELATIVE = /\b(?:(ch|chap)\. (?=\d+:\d)|(?:verses?|ver\.) (?=\d))/gi;
const LONGEST_LIST = 60;

const find = (prose) =>
  findReferences(prose, {locales: ['en']}).filter(({ranges}) => ranges.length);

function relativeCitations(prose, {book, chapter}) {
  return [...prose.matchAll(RELATIVE)].flatMap((match) => {
    const [lead, namesChapter] = match;
    const place = `${bookName(book, 'en')} ${namesChapter ? '' : `${chapter}:`}`;
    const numbers = prose.slice(match.index + lead.length);
    const [found] = find(place + numbers.slice(0, LONGEST_LIST));
    if (found?.index !== 0 || found.length <= place.length) {
      return [];
    }
    const length = found.length - place.length + lead.length;
    return [{index: match.index, length, ranges: found.ranges}];
  });
}

/** "John 4:14; 7:38" is two links, where its parts pair off with its ranges. */
function linksOf(text, ranges) {
  const pieces = [/(; ?)/, /([;,] ?)/]
    .map((divider) => text.split(divider))
    .find((parts) => parts.length === ranges.length * 2 - 1);
  return (pieces ?? [text]).map((piece, index) =>
    index % 2
      ? {text: piece}
      : {text: piece, reference: toWire(ranges[index / 2])},
  );
}

/** A paragraph about a chapter as spans `{text, reference?}`. */
export function splitAtCitations(prose, place) {
  const citations = [...find(prose), ...relativeCitations(prose, place)].sort(
    (a, b) => a.index - b.index,
  );
  const spans = [];
  let done = 0;
  for (const {index, length, ranges} of citations) {
    if (index >= done) {
      spans.push(
        {text: prose.slice(done, index)},
        ...linksOf(prose.slice(index, index + length), ranges),
      );
      done = index + length;
    }
  }
  return [...spans, {text: prose.slice(done)}].filter(({text}) => text);
}
