const SENTENCE = /[^.!?;\n。！？；]{4,}/g;
const ELLIPSIS = /[.。]{2,}/g;
/** Each piece costs a whole check, however short it is. */
const MAX_PIECES = 8;

/** A text's sentences. Where there are many, neighbours are joined. */
export function sentencesOf(text) {
  const sentences = text.replace(ELLIPSIS, ' ').match(SENTENCE) ?? [];
  const size = Math.ceil(sentences.length / MAX_PIECES);
  return sentences.flatMap((_, at) =>
    at % size === 0 ? [sentences.slice(at, at + size).join(' ')] : [],
  );
}
