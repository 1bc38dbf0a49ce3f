import {fromOsis, fromWire, toWire} from '../../logic/references/wire.js';

// Daily Light ends with its references: "Php 3:13,14 Joh 17:24 2Ti 1:12".
const TRAILING_REFERENCES = /(?: [1-3]?[A-Z][a-z]+ \d[\d:,; -]*?)+$/;
const FIRST_REFERENCE = /^\S+ \d+(?::\d+(?:-\d+)?)?/;
const FIRST_SENTENCE = /^.+?[.?!](?= [A-Z]|—)/;

function fromSpurgeon({content_blocks: blocks, primary_reference: {osis}}) {
  const isQuoted = blocks[0].startsWith('“');
  const {start} = fromOsis(osis[0]);
  const {end} = fromOsis(osis.at(-1));
  return {
    verseRef: toWire({start, end}),
    epigraph: isQuoted ? blocks[0] : null,
    paragraphs: blocks.slice(isQuoted ? 1 : 0),
  };
}

function fromDailyLight({content_blocks: [block]}) {
  const [references] = TRAILING_REFERENCES.exec(block);
  const text = block
    .slice(0, -references.length)
    .replace(/[[\]]/g, '')
    .replace(/\. \. \./g, '…')
    .replace(/ ?-- ?/g, '—');
  const [epigraph] = FIRST_SENTENCE.exec(text);
  const [firstReference] = FIRST_REFERENCE.exec(references.trim());
  return {
    verseRef: toWire(fromWire(firstReference)),
    epigraph: `“${epigraph}”`,
    paragraphs: text
      .slice(epigraph.length)
      .split('—')
      .map((paragraph) => paragraph.trim())
      .filter(Boolean),
    references: references.trim(),
  };
}

const BOOKS = {
  spurgeon: {sourceId: 'spurgeon-morning-evening', read: fromSpurgeon},
  'daily-light': {sourceId: 'daily-light', read: fromDailyLight},
};

/** Gives `find('12-25', 'spurgeon:morning')`, null where the book is absent. */
export function openReadings(sources) {
  const entries = new Map();
  for (const [book, {sourceId}] of Object.entries(BOOKS)) {
    const source = sources[sourceId];
    for (const entry of source?.json(source.paths[0]).data ?? []) {
      entries.set(`${book} ${entry.entry_id}`, entry);
    }
  }
  return (monthDay, choice) => {
    const [book, period] = choice.split(':');
    const {sourceId, read} = BOOKS[book];
    const entry = entries.get(`${book} ${monthDay}-${period}`);
    return entry
      ? {period, credit: sources[sourceId].pin.credit, ...read(entry)}
      : null;
  };
}
