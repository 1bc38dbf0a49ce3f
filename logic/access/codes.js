/** Without 0, O, 1, I and L, which are misread from a screen or a notice. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const CODE_LENGTH = 8;

// Normalising takes quadratic time over a pile of accents.
const MAX_TYPED_LENGTH = 200;

/** A church or reset code as stored, whatever its case, spaces and punctuation. */
export const normalizeCode = (typed) =>
  typed
    .slice(0, MAX_TYPED_LENGTH)
    .normalize('NFKC')
    .replace(/[\s\p{P}\p{Cf}\u2212\u30fc]/gu, '')
    .toUpperCase();
