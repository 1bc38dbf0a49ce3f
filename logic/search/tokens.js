const HAN = '\\u3007\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';
const HANGUL = '\\uac00-\\ud7a3';
const TOKEN = new RegExp(
  `([${HANGUL}])(?:\\(([${HAN}]+)\\))?|([${HAN}])|` +
    `(?:(?![${HAN}${HANGUL}])[\\p{L}\\p{N}]\\p{M}*)+`,
  'gu',
);

/**
 * A word takes one position. A Chinese or Korean character takes two, and a
 * space or punctuation before it one more, so that a break can be told both
 * from no break and from a skipped character.
 */
const WORD_WIDTH = 1;
const CHARACTER_WIDTH = 2;
export const BREAK_WIDTH = 1;

/**
 * Splits text into words and single Chinese or Korean characters, each
 * `{text, start, end, position, width, before, hanja?}`. `before` is what stands
 * between a token and the last one. Hanja in brackets are no tokens: they hang
 * on the syllable that they follow, and 세상(世上)을 stays one word.
 */
export function tokenize(text) {
  const tokens = [];
  let position = 0;
  let consumed = 0;
  for (const match of text.matchAll(TOKEN)) {
    const character = match[1] ?? match[3];
    const printed = character ?? match[0];
    const before = text.slice(consumed, match.index);
    const width = character ? CHARACTER_WIDTH : WORD_WIDTH;
    if (character && before) {
      position += BREAK_WIDTH;
    }
    tokens.push({
      text: printed,
      start: match.index,
      end: match.index + printed.length,
      position,
      width,
      before,
      hanja: match[2],
    });
    position += width;
    consumed = match.index + match[0].length;
  }
  return tokens;
}

export const isCharacter = (token) => token.width === CHARACTER_WIDTH;

export const followsApostrophe = (token) => /^['’]$/.test(token.before);

function continuesWord(previous, token) {
  if (isCharacter(previous) || isCharacter(token)) {
    return previous.width === token.width && token.before === '';
  }
  return (
    /^[-‐‑'’]$/.test(token.before) ||
    /\d[.,]\d/.test(previous.text.slice(-1) + token.before + token.text[0])
  );
}

/** Groups tokens as they are written: Beth-lehem, LORD's, 144,000, 하나님이. */
export function groupWords(tokens) {
  const words = [];
  tokens.forEach((token, index) => {
    if (index > 0 && continuesWord(tokens[index - 1], token)) {
      words[words.length - 1].push(token);
    } else {
      words.push([token]);
    }
  });
  return words;
}
