import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openChapterFile, studyFile} from '../../content/study/chapterFile.js';
import {splitAtCitations} from '../../content/study/commentary/citations.js';
import {studyEnglish} from '../../content/study/quiz/english.js';
import {SCRIPTS} from '../../content/study/quiz/scripts.js';
import {transliterateGreek} from '../../content/study/words/greek.js';
import {tagOf} from '../../content/study/words/tags.js';
import {QUIZ_GAP} from '../../logic/api/study.js';
import {
  BOOK_COUNT,
  chapterCount,
  kjvVerseCount,
} from '../../logic/bible/books.js';
import {fromKjv} from '../../logic/bible/numbering.js';
import {readVerses} from '../../logic/bible/reading.js';
import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {chapterRange, rangesOverlap} from '../../logic/bible/verseIds.js';
import {fromWire} from '../../logic/references/wire.js';
import {
  builtBible,
  contentPath,
  needsContent,
} from '../support/builtContent.js';

function* everyChapter(part) {
  const file = openChapterFile(contentPath(studyFile(part)));
  for (let book = 1; book <= BOOK_COUNT; book++) {
    for (let chapter = 1; chapter <= chapterCount(book); chapter++) {
      const name = `${part} ${book}:${chapter}`;
      yield {book, chapter, name, ...file.read(book, chapter)};
    }
  }
  file.close();
}

const lettersIn = (text) =>
  text.replace(/\(\p{sc=Han}+\)(?<=[가-힣]\(.+)|\P{L}/gu, '').toLowerCase();

test('links citations that leave out the book or the chapter', () => {
  const spans = splitAtCitations('See verse 4, ch. 2:3 and Joh 4:14; 7:38.', {
    book: 1,
    chapter: 5,
  });
  assert.deepEqual(
    spans.flatMap(({reference}) => reference ?? []),
    ['Genesis 5:4', 'Genesis 2:3', 'John 4:14', 'John 7:38'],
  );
});

test('transliterates breathings, diphthongs and nasal gamma', () => {
  assert.deepEqual(
    ['ἵνα', 'υἱὸν', 'ἄγγελος,', 'Ῥώμῃ', 'ψυχή'].map(transliterateGreek),
    ['hina', 'huion', 'angelos', 'Rhōmē', 'psychē'],
  );
});

test('gives no grammar where two tags could be the word’s', () => {
  const tags = ['T-NSN', 'T-ASN'].map((code) => ({
    letters: 'το',
    lemma: 'ὁ',
    code,
  }));
  const tag = tagOf({text: 'τὸ', morph: '', position: 1}, [tags]);
  assert.deepEqual(tag, {letters: 'το', lemma: 'ὁ'});
});

test('offers as a wrong option only what is seen in the same company', () => {
  const verses = [
    'They served him with all their heart.',
    'Watch with all your eye.',
    'She came with the jar on her neck.',
    'He struck with his hand.',
  ].map((text, start) => ({text, kjv: {start}}));
  const {uses, rivalsOf} = studyEnglish(verses);
  const rivals = rivalsOf(uses.get(0)[0]).map(({term}) => term.word);
  assert.deepEqual(rivals, ['eye']);
});

test('a Chinese gap is a whole word', () => {
  const {find, isWhole} = SCRIPTS.hans;
  const canLeaveOut = (text, word) => isWhole(text, word, find(text, word)[0]);
  assert.ok(canLeaveOut('亚利伊勒是大卫安营的城。', '城'));
  assert.ok(canLeaveOut('耶和华对摩西说', '摩西'));
  assert.ok(!canLeaveOut('这水流向盐海，', '海'));
  assert.ok(!canLeaveOut('他们来到耶路撒冷。', '撒冷'));
});

test(
  'every chapter has commentary',
  needsContent(studyFile('commentary')),
  () => {
    for (const {book, chapter, name, sections, credits} of everyChapter(
      'commentary',
    )) {
      assert.ok(sections.length > 0, name);
      assert.match(credits[0], /Matthew Henry/);
      for (const {verse, endVerse, paragraphs} of sections) {
        assert.ok(
          verse <= endVerse && endVerse <= kjvVerseCount(book, chapter),
          name,
        );
        for (const {reference} of paragraphs.flat()) {
          assert.ok(!reference || fromWire(reference), `${name} ${reference}`);
        }
      }
    }
  },
);

test(
  'every verse has its words, 99% of them complete',
  needsContent(studyFile('words')),
  () => {
    const tallies = [
      {all: 0, complete: 0},
      {all: 0, complete: 0},
    ];
    const bare = [];
    for (const {book, chapter, name, words} of everyChapter('words')) {
      const tally = tallies[Number(book >= 40)];
      const verses = new Set(words.map(({verse}) => verse));
      for (let verse = 1; verse <= kjvVerseCount(book, chapter); verse++) {
        if (!verses.has(verse)) {
          bare.push(`${name}:${verse}`);
        }
      }
      assert.ok(Math.max(...verses) <= kjvVerseCount(book, chapter), name);
      tally.all += words.length;
      tally.complete += words.filter(
        (word) =>
          word.original && word.transliteration && word.gloss && word.grammar,
      ).length;
    }
    assert.deepEqual(bare, []);
    for (const {all, complete} of tallies) {
      assert.ok(complete / all >= 0.99, `${complete} of ${all}`);
    }
  },
);

/** Only the right option may be found in the verse, or for a line, the chapter. */
async function checkOptions(id, range, {q, options, answerIndex}) {
  const verses = await readVerses(builtBible(id), fromKjv(id, range));
  const text = lettersIn(verses.map((verse) => verse.text).join(' '));
  assert.equal(new Set(options).size, 4, q);
  assert.ok(text.includes(lettersIn(options[answerIndex])), q);
  for (const option of options.filter((_, index) => index !== answerIndex)) {
    const said = q.includes(QUIZ_GAP)
      ? q.split('\n')[1].replace(QUIZ_GAP, option)
      : option;
    assert.ok(!text.includes(lettersIn(said)), `${q} ${option}`);
  }
}

for (const id of TRANSLATION_IDS) {
  const part = `quiz-${id}`;
  test(
    `every chapter has a fair quiz in ${id}`,
    needsContent(studyFile(part)),
    async () => {
      const guessers = {
        first: 0,
        second: 0,
        third: 0,
        last: 0,
        longest: 0,
        shortest: 0,
      };
      let asked = 0;
      for (const {book, chapter, name, quiz} of everyChapter(part)) {
        assert.ok(quiz.length >= 3 && quiz.length <= 5, name);
        for (const question of quiz) {
          const {q, options, answerIndex, reference} = question;
          const [verse, whole] = [
            fromWire(reference),
            chapterRange(book, chapter),
          ];
          assert.ok(rangesOverlap(verse, whole), name);
          await checkOptions(
            id,
            q.includes(QUIZ_GAP) ? verse : whole,
            question,
          );

          const lengths = options.map(({length}) => length);
          const chance = (length) =>
            Number(lengths[answerIndex] === length) /
            lengths.filter((each) => each === length).length;
          asked += 1;
          guessers[Object.keys(guessers)[answerIndex]] += 1;
          guessers.longest += chance(Math.max(...lengths));
          guessers.shortest += chance(Math.min(...lengths));
        }
      }
      for (const [guesser, right] of Object.entries(guessers)) {
        assert.ok(
          Math.abs(right / asked - 0.25) < 0.03,
          `${guesser}: ${right} of ${asked}`,
        );
      }
    },
  );
}
