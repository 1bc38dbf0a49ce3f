export const MAX_QUESTION_LENGTH = 500;

/** Room for 500 of the longest emoji, and a bound on stacked accents. */
const MAX_CODE_UNITS = MAX_QUESTION_LENGTH * 16;

const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const MODIFIERS = '[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]*';
const CHARACTER = new RegExp(
  `\\r\\n|(?:${FLAG}|[^])${MODIFIERS}(?:\\u200D[^]${MODIFIERS})*`,
  'gu',
);

/** Length as a person counts it: é, 한, a flag and a family emoji are one each. */
export const countCharacters = (text) =>
  text.normalize('NFC').match(CHARACTER)?.length ?? 0;

export const isBlankQuestion = (text) => !/[^\s\p{Cc}\p{Cf}]/u.test(text);

export const isQuestionTooLong = (text) =>
  text.length > MAX_CODE_UNITS ||
  countCharacters(text.trim()) > MAX_QUESTION_LENGTH;
