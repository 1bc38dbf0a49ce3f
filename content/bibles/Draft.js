import {FLAG_LETTERS} from '../../logic/bible/layout.js';

const VERSE_BLOCKS = ['paragraph', 'poetry', 'line', 'list'];

export const holdsVerses = (block) => VERSE_BLOCKS.includes(block.type);

/**
 * What a reader of any format writes to, in reading order. It collects
 * `chapters`: `{book, chapter, blocks: [{type, indent, runs}], lastOfJoined}`.
 */
export default class Draft {
  chapters = [];
  #verse;
  #styles = new Set();

  get chapter() {
    return this.chapters.at(-1);
  }

  get block() {
    return this.chapter.blocks.at(-1);
  }

  /** Opens a chapter, unless it is the open one. */
  inChapter(book, chapter) {
    if (this.chapter?.book !== book || this.chapter.chapter !== chapter) {
      this.chapters.push({book, chapter, blocks: [], lastOfJoined: new Map()});
      this.#verse = undefined;
      this.#styles.clear();
    }
  }

  openBlock(type, indent = 0) {
    this.chapter.blocks.push({type, indent, runs: []});
  }

  openVerse(verse) {
    this.#verse = verse;
  }

  /** Opens a verse of a flat text, which has a line to itself. */
  openLine(verse) {
    this.openBlock('line');
    this.openVerse(verse);
  }

  setStyle(name, isOn) {
    this.#styles[isOn ? 'add' : 'delete'](FLAG_LETTERS[name]);
  }

  addText(text) {
    const run = this.#openRun();
    const flags = [...this.#styles].sort().join('');
    const current = run.marks.findLast((mark) => !mark.note)?.flags ?? '';
    if (flags !== current) {
      run.marks.push({at: run.text.length, flags});
    }
    run.text += text;
  }

  addNote(note) {
    const run = this.#openRun();
    if (note.trim()) {
      run.marks.push({at: run.text.length, note});
    }
  }

  #openRun() {
    const {runs} = this.block;
    const verse = holdsVerses(this.block) ? this.#verse : undefined;
    if (runs.length === 0 || runs.at(-1).verse !== verse) {
      runs.push({verse, text: '', marks: []});
    }
    return runs.at(-1);
  }
}
