import {findTranslation} from '../../../logic/bible/translations.js';
import {chapterRange, splitVerseId} from '../../../logic/bible/verseIds.js';
import {formatReference} from '../../../logic/references/format.js';
import {toWire} from '../../../logic/references/wire.js';
import {writeChapterFile} from '../chapterFile.js';
import {publishedGaps, verseGaps} from './gaps.js';
import {PROMPTS} from './languages.js';
import {buildLexicon} from './lexicon.js';
import {lineDrafts} from './lines.js';
import {createDealer, randomFrom} from './options.js';
import {readPublished} from './published.js';
import {SCRIPTS} from './scripts.js';
import {chapterIdOf, readQuizVerses} from './verses.js';

const FEWEST_QUESTIONS = 3;
const MOST_QUESTIONS = 5;

/** Adds the best drafts, spread through the chapter, up to `count` in all. */
function choose(chosen, drafts, count, {shareVerses = false} = {}) {
  const isNew = (draft) =>
    chosen.every(
      ({verse, answer, question}) =>
        (shareVerses || verse !== draft.verse) &&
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

/** Published questions first, then verses with a gap, then lines. */
function draftQuiz(verses, published, context) {
  const chosen = [];
  choose(chosen, publishedGaps(published, verses, context), MOST_QUESTIONS);
  if (chosen.length === MOST_QUESTIONS) {
    return chosen;
  }
  const gaps = verseGaps(verses, context);
  choose(chosen, gaps, MOST_QUESTIONS - 1);
  const isFree = (verse) => chosen.every((draft) => draft.verse !== verse);
  const lines = lineDrafts(verses, isFree, context);
  choose(chosen, lines, chosen.length + 1);
  choose(chosen, gaps, MOST_QUESTIONS);
  choose(chosen, lines, FEWEST_QUESTIONS);
  if (chosen.length < FEWEST_QUESTIONS) {
    // The shortest psalms must use a verse twice. Its line is asked first.
    const all = [...lineDrafts(verses, () => true, context), ...gaps];
    choose(chosen, all, FEWEST_QUESTIONS, {shareVerses: true});
  }
  if (chosen.length < FEWEST_QUESTIONS) {
    // Sentences too long for a line are cut at their commas.
    const phrases = verses.filter(isFree).flatMap((verse) => {
      const longest = verse.text
        .split(', ')
        .reduce((a, b) => (b.length > a.length ? b : a));
      return {...verse, text: longest, lines: undefined};
    });
    choose(
      chosen,
      lineDrafts([...verses, ...phrases], isFree, context),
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

export default async function buildQuizzes(step) {
  const {options, sources, contentDir, outDir} = step;
  const translation = findTranslation(options.id);
  const source = sources['translation-questions'];
  const published = readPublished(source, translation);
  const allVerses = await readQuizVerses(contentDir, translation.id);
  const script = SCRIPTS[translation.script];
  const random = randomFrom(translation.id);
  const lexicon = buildLexicon(allVerses, script);
  const context = {allVerses, lexicon, script, random};
  const [dealWords, dealLines] = [createDealer(random), createDealer(random)];

  const byChapter = new Map();
  for (const verse of allVerses) {
    const id = chapterIdOf(verse.kjv.start);
    byChapter.set(id, [...(byChapter.get(id) ?? []), verse]);
  }
  const chapters = [...byChapter].map(([id, verses]) => {
    const {book, chapter} = splitVerseId(verses[0].kjv.start);
    const drafts = draftQuiz(verses, published.get(id) ?? [], context);
    const quiz = drafts.sort(inAskingOrder).map((draft) => ({
      q: wordingOf(draft, translation.locale),
      ...(draft.sentence ? dealWords : dealLines)(draft),
      reference: toWire(draft.verse.kjv),
      source: draft.question ? 'published' : 'text',
    }));
    const credits = drafts.some(({question}) => question)
      ? [`${source.pin.credit} Adapted here as multiple choice.`]
      : [];
    return {book, chapter, quiz, credits};
  });
  writeChapterFile(outDir, `quiz-${translation.id}`, chapters);
}
