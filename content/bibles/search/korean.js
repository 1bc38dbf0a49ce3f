const FIRST_SYLLABLE = 0xac00;
const FINALS = 28;
const RIEUL = 8;

const endsInRieul = (syllable) =>
  (syllable.codePointAt(0) - FIRST_SYLLABLE) % FINALS === RIEUL;

/** Syllables of 1961 that are written otherwise today, between their neighbours. */
const OLD_USAGE = [
  [/^[일품삯숫뭇냥략탐담]군/, '꾼'],
  [/^.숫군/, '수'],
  [/^.세째/, '셋'],
  [/^.네째/, '넷'],
  [/^일찌기/, '찍'],
  [/^찌기/, '이'],
];

/** For each token of a Korean word, today's syllable if it differs. */
export const modernSyllables = (word) =>
  word.map(({text}, index) => {
    const before = word[index - 1]?.text ?? ' ';
    const context = before + text + (word[index + 1]?.text ?? '');
    const listed = OLD_USAGE.find(([pattern]) => pattern.test(context))?.[1];
    // 할찌어다 is 할지어다, but 어찌 stays.
    return listed ?? (text === '찌' && endsInRieul(before) ? '지' : undefined);
  });
