/**
 * Naive Bayes on example questions. The index can tell that the Bible has a
 * word; these tell how people put a question of life, and how an errand.
 */
import {loadExamples} from '../../../content/ask/examples.js';
import {readTable} from '../../../content/ask/index/tables.js';
import {pairsOf} from '../../../content/ask/index/text/korean.js';
import {
  foldText,
  languageOf,
  splitWords,
  termsOf,
} from '../../../content/ask/index/text/terms.js';

/** The share of examples that is credited with any clue, seen or not. */
const SMOOTHING = 0.006;

/** Function words count here: "how to" and "you" ask otherwise than "I feel". */
function cluesIn(text, language) {
  const words = splitWords(foldText(text, language));
  const wording =
    language === 'zh'
      ? words.flatMap((run) => [...run, ...pairsOf(run)])
      : [...words, ...pairsOf(words).map((pair) => pair.join(' '))];
  return new Set([...wording, ...termsOf(text, language)]);
}

const readExamples = (name) =>
  readTable(`examples/${name}.txt`).flatMap(([language, questions]) =>
    questions.split(';').map((text) => [language.trim(), text]),
  );

/** Gives the share of a language's examples that have a clue. */
function countClues(examples) {
  const tallies = {};
  for (const [language, question] of examples) {
    const tally = (tallies[language] ??= {total: 0, counts: new Map()});
    tally.total += 1;
    for (const clue of cluesIn(question, language)) {
      tally.counts.set(clue, (tally.counts.get(clue) ?? 0) + 1);
    }
  }
  return (clue, language) => {
    const {counts, total} = tallies[language];
    return (counts.get(clue) ?? 0) / total + SMOOTHING;
  };
}

/** Gives how far a question is worded like those on the Bible, around 0. */
export function openExamples() {
  const onTopic = countClues([
    ...readExamples('onTopic'),
    ...loadExamples().map(({locale, text}) => [languageOf(locale), text]),
  ]);
  const offTopic = countClues(readExamples('offTopic'));
  return (question, language) => {
    const odds = [...cluesIn(question, language)].map((clue) =>
      Math.log(onTopic(clue, language) / offTopic(clue, language)),
    );
    return odds.reduce((a, b) => a + b, 0) / Math.sqrt(odds.length || 1);
  };
}
