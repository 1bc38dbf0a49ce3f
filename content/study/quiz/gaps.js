import {QUIZ_GAP} from '../../../logic/api/study.js';
import {rangesOverlap} from '../../../logic/bible/verseIds.js';
import {evenSample, isVerbIn} from './verses.js';

const WRONG_OPTIONS = 3;
const WRONG_OPTIONS_KEPT = 6;
// Enough to choose five questions from; more would only slow the build.
const VERSES_TRIED = 10;
const PUBLISHED_TRIED = 14;
// A wrong word is not mentioned within this many verses of the right one.
const VERSE_CLEARANCE = 1;
const PUBLISHED_CLEARANCE = 5;
const chineseWords = new Intl.Segmenter('zh', {granularity: 'word'});

const holdsText = (text, entry, script) =>
  text.includes(entry.text) && script.find(text, entry.text).length > 0;

/** Whether the characters are words of their own, not part of a longer one. */
function standsAlone(text, start, end) {
  const segments = chineseWords.segment(text);
  return [start, end].every(
    (index) => (segments.containing(index)?.index ?? index) === index,
  );
}

/** Where the entry's word stands in a sentence that has it just once. */
function onlyPlace(sentence, {text, isName}, script) {
  const [place] = script.find(sentence, text);
  const folded = sentence.toLowerCase();
  const sought = text.toLowerCase();
  return (
    place &&
    folded.indexOf(sought) === folded.lastIndexOf(sought) &&
    (!script.isUnspaced ||
      (isName && text.length > 1) ||
      standsAlone(sentence, place.index, place.index + text.length)) &&
    place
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
  a.sense === b.sense ||
  a.folded.includes(b.folded) ||
  b.folded.includes(a.folded);

/** Words of the answer's kind that suit the gap, the most plausible first. */
function wrongEntries(answer, place, verse, {script, clearance, shown}) {
  const ranked = [];
  for (const entry of answer.rivals) {
    const fit = script.fit(
      Number(entry.befores.has(place.before)),
      Number(entry.afters.has(place.after)),
    );
    const distance = fit && distanceTo(entry, verse.index);
    if (distance > clearance) {
      // A name is plausible for being near; another word, for reading well.
      const merit = fit * (answer.isName ? 1 : 4) - Math.log(distance);
      ranked.push({entry, fit, merit});
    }
  }
  const chosen = [];
  for (const each of ranked.sort((a, b) => b.merit - a.merit)) {
    if (
      chosen.length < WRONG_OPTIONS_KEPT &&
      !areAlike(answer, each.entry) &&
      !shown.includes(each.entry.text) &&
      !chosen.some(({entry}) => areAlike(entry, each.entry))
    ) {
      chosen.push(each);
    }
  }
  return chosen;
}

/** A draft for each word of `verse` that can be left out of `sentence`. */
function gapsIn(sentence, verse, {lexicon, script}, rule) {
  return [...new Set(verse.english)].flatMap((word) => {
    const answer = lexicon.get(word);
    const place =
      answer &&
      sentence.includes(answer.text) &&
      holdsText(verse.text, answer, script) &&
      !isVerbIn(verse.english, word) &&
      onlyPlace(sentence, answer, script);
    const wrong = place
      ? wrongEntries(answer, place, verse, {script, ...rule})
      : [];
    if (wrong.length < WRONG_OPTIONS) {
      return [];
    }
    const rest = sentence.slice(place.index + answer.text.length);
    const suited = wrong.filter(({fit}) => fit === 2).length;
    return {
      verse,
      sentence: sentence.slice(0, place.index) + QUIZ_GAP + rest,
      answer: answer.text,
      wrong: wrong.map(({entry}) => entry.text),
      merit: Math.min(suited, 4) + wrong.length / 3 + Number(answer.isName),
    };
  });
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
        // In a short answer, the gap is more surely the point of the question.
        merit: draft.merit - (4 * answer.length) / script.longestPrompt,
      }));
  });
}
