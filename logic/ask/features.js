const STEM_LENGTH = 5;

const isEastAsian = (word) => /[\u4e00-\u9fff\uac00-\ud7a3]/.test(word);

/** Each character and each pair: Korean and Chinese words have no clear edges. */
const gramsOf = (word) =>
  [...word].flatMap((character, at) =>
    at > 0 ? [character, word[at - 1] + character] : [character],
  );

/** What a trained model sees of folded words: their openings, alone and in pairs. */
export function wordFeatures(words) {
  const list = words.trim().split(' ');
  return list.flatMap((word, at) => {
    if (isEastAsian(word)) {
      return gramsOf(word);
    }
    const stem = word.slice(0, STEM_LENGTH);
    return at > 0
      ? [stem, `${list[at - 1].slice(0, STEM_LENGTH)}_${stem}`]
      : [stem];
  });
}
