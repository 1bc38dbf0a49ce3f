import {SaxesParser} from 'saxes';
import {OSIS_CODES, USFM_CODES} from '../../../logic/bible/books.js';

/** Verse text runs from the start of one tag to the end of another. */
function walk(xml, {handlers, verseTags: [first, last], addText}) {
  const parser = new SaxesParser();
  let inVerse = false;
  parser.on('opentag', ({name, attributes}) => {
    handlers[name]?.(attributes);
    inVerse ||= name === first;
  });
  parser.on('closetag', ({name}) => (inVerse &&= name !== last));
  parser.on('text', (text) => inVerse && addText(text));
  parser.write(xml).close();
}

export function splitOsisId(osisId) {
  const [code, chapter, verse] = osisId.split('.');
  return [OSIS_CODES.indexOf(code) + 1, Number(chapter), Number(verse)];
}

/** Reads OSIS whose verses are containers of plain text. */
export function readOsisXml(draft, xml) {
  const verse = ({osisID}) => {
    const [book, chapter, number] = splitOsisId(osisID);
    draft.inChapter(book, chapter);
    draft.openLine(number);
  };
  walk(xml, {
    handlers: {verse},
    verseTags: ['verse', 'verse'],
    addText: (text) => draft.addText(text),
  });
}

/** Reads USFX milestones; translators' notes stand in the text, in 〔〕. */
export function readUsfx(draft, xml) {
  let book;
  walk(xml, {
    handlers: {
      book: ({id}) => (book = USFM_CODES.indexOf(id) + 1),
      c: ({id}) => draft.inChapter(book, Number(id)),
      v: ({id}) => draft.openLine(Number(id)),
    },
    verseTags: ['v', 've'],
    addText: (text) =>
      text
        .split(/〔(.*?)〕/)
        .forEach((part, index) =>
          index % 2 ? draft.addNote(part) : draft.addText(part),
        ),
  });
}
