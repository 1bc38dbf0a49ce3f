const PAIR_BONUS = 0.15;

const meaningsOf = (index, term) => index.term('zh', term)?.english ?? [];

/** The pairs and single letters of a run that together mean most. */
function likeliestCut(run, index) {
  const best = [{worth: 0, words: []}];
  for (let end = 1; end <= run.length; end++) {
    const options = [1, 2]
      .filter((length) => length <= end)
      .map((length) => {
        const word = run.slice(end - length, end);
        const known = index.term('zh', word);
        const certainty = known?.english[0]?.[1] ?? 0;
        const gain = known ? certainty + (length - 1) * PAIR_BONUS : 0;
        const before = best[end - length];
        return {
          worth: before.worth + gain * length,
          words: [...before.words, word],
        };
      });
    best.push(options.reduce((a, b) => (b.worth > a.worth ? b : a)));
  }
  return best[run.length].words;
}

/** A letter that only completes the name beside it, as 亚 does 马利. */
function completesName(pair, joined, index) {
  const [[name] = []] = pair?.length === 2 ? meaningsOf(index, pair) : [];
  return (
    name &&
    index.term('en', name).isName &&
    meaningsOf(index, joined).some(([meaning]) => meaning === name)
  );
}

/** Cuts a run of Chinese into words of one or two letters. */
export function splitChinese(run, index) {
  return likeliestCut(run, index).filter((word, at, words) => {
    const [before, after] = [words[at - 1], words[at + 1]];
    return (
      word.length > 1 ||
      !(
        completesName(before, before?.[1] + word, index) ||
        completesName(after, word + after?.[0], index)
      )
    );
  });
}
