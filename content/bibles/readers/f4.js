import {USFM_CODES} from '../../../logic/bible/books.js';

const TOKEN =
  /\\v \S+\.(\d+)\.(\d+)|\\(fn|ref)\b([^]*?)\\\*\3|\\(\*?)(added|psalm-title)|(\\\S*)|([^\\]+)/g;

const noteText = (content) =>
  content
    .replace(/:?\s*\\\*key\s*:?/g, ': ')
    .replace(/\\(?:key|\*?added)/g, '');

/** Reads one book of Bíblia Livre's own format, a marker to a line. */
export function readF4(draft, file) {
  const [header, code] = /^[^]*\\ubs-code\s+(\w+)\s+\\\*ubs-code\s*/.exec(file);
  const book = USFM_CODES.indexOf(code) + 1;

  for (const token of file.slice(header.length).matchAll(TOKEN)) {
    const [, chapter, verse, , note, closes, marker, unknown, text] = token;
    if (verse) {
      draft.inChapter(book, Number(chapter));
      draft.openLine(Number(verse));
    } else if (note !== undefined) {
      draft.addNote(noteText(note));
    } else if (marker === 'added') {
      draft.setStyle('supplied', !closes);
    } else if (marker && !closes) {
      // A title stands before the first verse of the psalm that it heads.
      draft.inChapter(book, draft.chapter.chapter + 1);
      draft.openBlock('title');
    } else if (unknown) {
      throw new Error(`unknown marker ${unknown} in ${code}`);
    } else if (text) {
      draft.addText(text);
    }
  }
}
