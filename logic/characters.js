const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
// Accents, the later letters of a Korean syllable, skin tones and flag tags.
const MODIFIERS =
  '[\\p{M}\\u1160-\\u11FF\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]*';
const CHARACTER = new RegExp(
  `\\r\\n|(?:${FLAG}|[^])${MODIFIERS}(?:\\u200D[^]${MODIFIERS})*`,
  'gu',
);

/** Length as a person counts it: é, 한, a flag and a family emoji are one each. */
export const countCharacters = (text) => text.match(CHARACTER)?.length ?? 0;

/**
 * A bound on stacked accents, with room for 500 of the longest emoji in a
 * short text and for decomposed Korean throughout a long one.
 */
const mostCodeUnits = (limit) => Math.max(8000, 3 * limit);

export const isLongerThan = (text, limit) =>
  text.length > limit &&
  (text.length > mostCodeUnits(limit) || countCharacters(text) > limit);
