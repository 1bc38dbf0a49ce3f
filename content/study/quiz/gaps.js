import {QUIZ_GAP} from '../../../logic/api/study.js';
import {rangesOverlap} from '../../../logic/bible/verseIds.js';
import {evenSample} from '../../evenSample.js';

const WRONG_OPTIONS = 3;
const WRONG_OPTIONS_KEPT = 5;
// Enough to choose five questions from; more would only slow the build.
const VERSES_TRIED = 16;
const PUBLISHED_TRIED = 30;
// A wrong word is not mentioned within this many verses of the right one.
const VERSE_CLEARANCE = 1;
const PUBLISHED_CLEARANCE = 5;

/**
 * Where the entry's word stands in a sentence that has it just once, and not
 * within a longer word, as 亚伯 (Abel) is within 亚伯拉罕 (Abraham).
 */
function onlyPlace(sentence, {text, folded, longerWords}, script) {
  const lowered = sentence.toLowerCase();
  return (
    !longerWords.some((word) => sentence.includes(word)) &&
    lowered.indexOf(folded) === lowered.lastIndexOf(folded) &&
    script.find(sentence, text)[0]
  );
}

/** How many verses away the entry is next mentioned. */
function distanceTo({mentions: uses}, index) {
  let [low, high] = [0, uses.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    [low, high] = uses[middle] < index ? [middle, high] : [low, middle];
  }
  return Math.min(Math.abs(uses[low] - index), Math.abs(uses[high] - index));
}

const areAlike = (a, b) =>
  a.term.sense === b.term.sense ||
  a.folded.includes(b.folded) ||
  b.folded.includes(a.folded);

/** The rivals that suit the gap in this language, the most plausible first. */
function wrongEntries({answer, rivals, place, verse}, context, rule) {
  const ranked = [];
  for (const {term, fit} of rivals) {
    const entry = context.lexicon.get(term);
    const distance =
      entry &&
      context.script.suits(entry, place) &&
      distanceTo(entry, verse.index);
    if (distance > rule.clearance) {
      // A word is plausible for reading well, and for being used nearby.
      ranked.push({entry, fit, merit: fit * 4 - Math.log(distance)});
    }
  }
  const chosen = [];
  for (const each of ranked.sort((a, b) => b.merit - a.merit)) {
    if (
      chosen.length < WRONG_OPTIONS_KEPT &&
      !areAlike(answer, each.entry) &&
      !rule.shown.includes(each.entry.text) &&
      !chosen.some(({entry}) => areAlike(entry, each.entry))
    ) {
      chosen.push(each);
    }
  }
  return chosen;
}

/** A draft for each word of `verse` that can be left out of `sentence`. */
function gapsIn(sentence, verse, context, rule) {
  const {english, lexicon, script} = context;
  const drafts = [];
  for (const use of english.uses.get(verse.kjv.start) ?? []) {
    const answer = lexicon.get(use.term);
    if (!answer || !sentence.includes(answer.text)) {
      continue;
    }
    const rivals = english.rivalsOf(use);
    const place =
      rivals.length >= WRONG_OPTIONS &&
      script.find(verse.text, answer.text).length > 0 &&
      onlyPlace(sentence, answer, script);
    const wrong = place
      ? wrongEntries({answer, rivals, place, verse}, context, rule)
      : [];
    if (
      wrong.length >= WRONG_OPTIONS &&
      (script.isWhole?.(sentence, answer.text, place) ?? true)
    ) {
      const rest = sentence.slice(place.index + answer.text.length);
      const fit = wrong.reduce((sum, each) => sum + each.fit, 0);
      drafts.push({
        verse,
        sentence: sentence.slice(0, place.index) + QUIZ_GAP + rest,
        answer: answer.text,
        wrong: wrong.map(({entry}) => entry.text),
        merit: Math.min(fit, 6) / 2 - Number(Boolean(use.term.isLoose)),
      });
    }
  }
  return drafts;
}

/** Drafts that leave a word out of a verse, or of a long verse's clauses. */
export function verseGaps(verses, context) {
  const {script} = context;
  return evenSample(verses, VERSES_TRIED).flatMap((verse) => {
    const rule = {clearance: VERSE_CLEARANCE, shown: verse.text};
    const sentences =
      verse.text.length <= script.longestPrompt
        ? [verse.text]
        : verse.text.split(script.clauseEnd);
    return sentences
      .filter(
        ({length}) =>
          length >= script.lineLength[0] && length <= script.longestPrompt,
      )
      .flatMap((sentence) => gapsIn(sentence, verse, context, rule));
  });
}

function wordsAdded(question, answer) {
  const words = answer.match(/\p{sc=Han}{1,2}|\p{L}{4,}/gu) ?? [];
  return words.filter((word) => !question.includes(word)).length;
}

/**
 * Drafts from published questions. Their answers are sentences that repeat the
 * question, which would give a whole answer away, so the reader supplies the
 * word that the answer adds. That word must stand in the cited verse, and the
 * wrong ones nowhere near it.
 */
export function publishedGaps(items, verses, context) {
  const {script} = context;
  return evenSample(items, PUBLISHED_TRIED).flatMap((item) => {
    const {question, answer, range} = item;
    const cited = verses.filter(({kjv}) => rangesOverlap(kjv, range));
    if (cited.length === 0 || answer.length > script.longestPrompt) {
      return [];
    }
    const rule = {
      clearance: PUBLISHED_CLEARANCE + cited.length - 1,
      shown: `${question}\n${answer}`,
    };
    const asked = question.toLowerCase();
    return cited
      .flatMap((verse) => gapsIn(answer, verse, context, rule))
      .filter((draft) => !asked.includes(draft.answer.toLowerCase()))
      .map((draft) => ({
        ...draft,
        question,
        // The less that an answer adds, the more surely the gap is its point.
        merit: draft.merit - 1.5 * Math.log(1 + wordsAdded(question, answer)),
      }));
  });
}
