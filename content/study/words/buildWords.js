import {gunzipSync} from 'node:zlib';
import {FIRST_NEW_TESTAMENT_BOOK} from '../../../logic/bible/books.js';
import {
  chapterRange,
  verseId,
  verseRange,
} from '../../../logic/bible/verseIds.js';
import {toWire} from '../../../logic/references/wire.js';
import {writeChapterFile} from '../chapterFile.js';
import {memoize} from '../../memoize.js';
import {readGrammar} from './grammar.js';
import {transliterateGreek} from './greek.js';
import {renumberAsKjv} from './renumber.js';
import {lettersOf, readTags, tagOf} from './tags.js';

// After a backslash come punctuation and the letters that mark paragraphs.
const tidyHebrew = (text) =>
  text
    .replace(/\\.*/, (ending) => ending.replace(/[^־׃׀]/g, ''))
    .replaceAll('/', '');

const tidyGreek = (text) => text.replace(/[¶¬[\]{}\d]/g, '').trim();

const tidyGloss = memoize((gloss) =>
  gloss
    .replace(/[{[(]\d+[.:]?\d*[)\]}]|[¿¶]/g, '')
    .replace(/<(.*?)>/g, '($1)')
    .replace('>', '')
    .split('/')
    .map((part) => part.trim().replace(/[.,;:]+$/, ''))
    .filter(Boolean)
    .join(' · '),
);

/** The source marks syllables by dots, and the stress by a capital. */
const tidyTransliteration = memoize((text = '') =>
  text
    .replace(/[;/\\]/g, '')
    .replace(/-$/, '')
    .replaceAll('.', '·')
    .toLowerCase(),
);

const latinOfGreek = memoize(transliterateGreek);

function describeWord(word, tag, {isGreek, describe, notes}) {
  // The first set's own code is often cut short, and then no table has it.
  const tagged = describe(tag.code ?? '');
  const described = tagged.grammar ? tagged : describe(word.morph);
  described.notes.forEach(([label, note]) => (notes[label] ??= note));
  return {
    original: isGreek ? tidyGreek(word.text) : tidyHebrew(word.text),
    transliteration: isGreek
      ? latinOfGreek(word.text)
      : tidyTransliteration(tag.transliteration),
    gloss: tidyGloss(word.gloss),
    grammar: described.grammar,
    // For a bare suffix, the source has a code in place of a dictionary form.
    lemma: lettersOf(tag.lemma ?? '') ? tag.lemma : word.lemma,
    lemmaGloss: tag.lemmaGloss ?? '',
    strong: tag.strong ?? '',
  };
}

/** Gives the tags of a verse, then of those either side. */
function tagFinder(tagged) {
  const indexes = new Map(
    tagged.map(({chapter, verse}, index) => [`${chapter}:${verse}`, index]),
  );
  return (chapter, verse) => {
    // A psalm's title is tagged with its first verse.
    const index =
      indexes.get(`${chapter}:${Math.max(verse, 1)}`) ??
      indexes.get(`${chapter}:${verse - 1}`);
    return [0, -1, 1].map((step) => tagged[index + step]?.tags ?? []);
  };
}

function* chaptersOfBook(book, {chapters}, tagsAround, grammar) {
  const isGreek = book >= FIRST_NEW_TESTAMENT_BOOK;
  const describe = isGreek ? grammar.ofGreek : grammar.ofHebrew;
  for (const [number, verses] of Object.entries(chapters)) {
    const chapter = Number(number);
    const notes = {};
    const words = Object.entries(verses).flatMap(([key, listed]) => {
      const verse = Number(key);
      const verseRef = toWire(
        verse
          ? verseRange(verseId(book, chapter, verse))
          : chapterRange(book, chapter),
      );
      const tags = tagsAround(chapter, verse);
      return listed.words
        .filter(({text}) => lettersOf(text))
        .map((word, index) => ({
          verseRef,
          verse,
          position: index + 1,
          ...describeWord(word, tagOf(word, tags), {isGreek, describe, notes}),
        }));
    });
    yield {book, chapter, words, grammarNotes: notes};
  }
}

function bookOfTags(path) {
  const [, testament, number] = /\/([ON])T_(\d+)_/.exec(path);
  const before = testament === 'N' ? FIRST_NEW_TESTAMENT_BOOK - 1 : 0;
  return before + Number(number);
}

function* allChapters(sources) {
  const {'step-interlinear': interlinear, 'step-words': tags} = sources;
  const grammar = readGrammar(sources['step-morph-codes']);
  const credits = [interlinear.pin.credit, tags.pin.credit];
  for (const path of interlinear.paths) {
    const book = Number(/\/(\d+)-/.exec(path)[1]);
    const tagsPath = tags.paths.find((each) => bookOfTags(each) === book);
    const tagsAround = tagFinder(readTags(tags.text(tagsPath)));
    const listed = JSON.parse(gunzipSync(interlinear.bytes(path)));
    renumberAsKjv(book, listed.chapters);
    for (const chapter of chaptersOfBook(book, listed, tagsAround, grammar)) {
      yield {...chapter, credits};
    }
  }
}

export default async function buildWords({sources, outDir}) {
  writeChapterFile(outDir, 'words', allChapters(sources));
}
