import {TRANSLATIONS} from '../../../logic/bible/translations.js';
import {chapterRange, splitVerseId} from '../../../logic/bible/verseIds.js';
import {formatReference} from '../../../logic/references/format.js';
import {toWire} from '../../../logic/references/wire.js';
import {writeChapterFile} from '../chapterFile.js';
import {studyEnglish} from './english.js';
import {publishedGaps, verseGaps} from './gaps.js';
import {PIVOT_ID, PROMPTS} from './languages.js';
import {buildLexicon} from './lexicon.js';
import {inPhrases, lineDrafts} from './lines.js';
import {createDealer, randomFrom} from './options.js';
import {converterFor, readPublished} from './published.js';
import {SCRIPTS} from './scripts.js';
import {chapterIdOf, readQuizVerses} from './verses.js';

const FEWEST_QUESTIONS = 3;
const ENOUGH_QUESTIONS = 4;
const MOST_QUESTIONS = 5;

/** Adds the best drafts, spread through the chapter, up to `count` in all. */
function choose(chosen, drafts, count) {
  const isNew = (draft) =>
    chosen.every(
      ({verse, answer, question}) =>
        verse !== draft.verse &&
        answer !== draft.answer &&
        !(question && question === draft.question),
    );
  const worth = ({merit, verse}) =>
    merit -
    chosen.reduce(
      (sum, other) => sum + 2 / (1 + Math.abs(other.verse.index - verse.index)),
      0,
    );
  let left = drafts;
  while (chosen.length < count && (left = left.filter(isNew)).length > 0) {
    chosen.push(left.reduce((a, b) => (worth(b) > worth(a) ? b : a)));
  }
}

function take(chosen, drafts, count) {
  while (chosen.length < count) {
    const {done, value} = drafts.next();
    if (done) {
      return;
    }
    if (chosen.every(({answer}) => answer !== value.answer)) {
      chosen.push(value);
    }
  }
}

/** Published questions first, then verses with a gap, then lines. */
function draftQuiz(verses, published, context) {
  const chosen = [];
  choose(chosen, publishedGaps(published, verses, context), MOST_QUESTIONS);
  if (chosen.length >= ENOUGH_QUESTIONS) {
    return chosen;
  }
  const gaps = verseGaps(verses, context);
  choose(chosen, gaps, ENOUGH_QUESTIONS);
  const isFree = ({index}) => chosen.every(({verse}) => verse.index !== index);
  const wanted = Math.max(chosen.length + 1, FEWEST_QUESTIONS);
  take(chosen, lineDrafts(verses, isFree, context), wanted);
  if (chosen.length < FEWEST_QUESTIONS) {
    const cut = verses.map((verse) => inPhrases(verse, context.script));
    take(chosen, lineDrafts(cut, isFree, context), FEWEST_QUESTIONS);
    // The shortest psalms must use a verse twice. Its line is asked first.
    take(chosen, gaps.values(), FEWEST_QUESTIONS);
    take(
      chosen,
      lineDrafts(cut, () => true, context),
      FEWEST_QUESTIONS,
    );
  }
  return chosen;
}

const inAskingOrder = (a, b) =>
  a.verse.index - b.verse.index || Boolean(a.sentence) - Boolean(b.sentence);

function wordingOf({question, sentence, verse}, locale) {
  const {gap, line} = PROMPTS[locale];
  const named = (range) => formatReference([range], locale);
  if (!sentence) {
    const {book, chapter} = splitVerseId(verse.own.start);
    return line(named(chapterRange(book, chapter)));
  }
  return `${question ?? gap(named(verse.own))}\n${sentence}`;
}

function quizzesOf(translation, allVerses, {english, published, credit}) {
  const script = SCRIPTS[translation.script];
  const random = randomFrom(translation.id);
  const lexicon = buildLexicon(allVerses, english, script);
  const context = {allVerses, english, lexicon, script, random};
  const inScript = converterFor(translation);
  const [dealWords, dealLines] = [createDealer(random), createDealer(random)];

  const byChapter = new Map();
  for (const verse of allVerses) {
    const id = chapterIdOf(verse.kjv.start);
    byChapter.set(id, byChapter.get(id) ?? []);
    byChapter.get(id).push(verse);
  }
  return [...byChapter].map(([id, verses]) => {
    const {book, chapter} = splitVerseId(verses[0].kjv.start);
    const items = (published.get(id) ?? []).map(inScript);
    const drafts = draftQuiz(verses, items, context);
    const quiz = drafts.sort(inAskingOrder).map((draft) => ({
      q: wordingOf(draft, translation.locale),
      ...(draft.sentence ? dealWords : dealLines)(draft),
      reference: toWire(draft.verse.kjv),
      source: draft.question ? 'published' : 'text',
    }));
    const credits = drafts.some(({question}) => question)
      ? [`${credit} Adapted here as multiple choice.`]
      : [];
    return {book, chapter, quiz, credits};
  });
}

/** Builds the quizzes of one language's translations, which share much work. */
export default async function buildQuizzes(step) {
  const {options, sources, built, contentDir, outDir} = step;
  const source = sources['translation-questions'];
  const shared = {
    english: studyEnglish(await readQuizVerses(contentDir, PIVOT_ID)),
    published: readPublished(source, options.language),
    credit: source?.pin.credit,
  };
  for (const translation of TRANSLATIONS) {
    const {id, language} = translation;
    if (language === options.language && built.includes(`bibles/${id}`)) {
      const verses = await readQuizVerses(contentDir, id);
      const quizzes = quizzesOf(translation, verses, shared);
      writeChapterFile(outDir, `quiz-${id}`, quizzes);
    }
  }
}
