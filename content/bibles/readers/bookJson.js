/** Reads `{chapters: [{chapter|number, verses: [{verse|number, text}]}]}`. */
export function readBookJson(draft, file, {book}) {
  for (const {chapter, number, verses} of JSON.parse(file).chapters) {
    for (const record of verses) {
      draft.inChapter(book, chapter ?? number);
      draft.openLine(record.verse ?? record.number);
      draft.addText(record.text.normalize('NFC'));
      record.footnotes?.forEach(({text}) => draft.addNote(text));
    }
  }
}
