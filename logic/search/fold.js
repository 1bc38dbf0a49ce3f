const LIGATURES = {æ: 'ae', œ: 'oe', ß: 'ss'};

/** Lower case, without accents or ligatures. Hangul stays in whole syllables. */
export const foldLetters = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[æœß]/g, (ligature) => LIGATURES[ligature])
    .normalize('NFC');
