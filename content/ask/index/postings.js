const SATURATION = 0.6;
const LENGTH_EFFECT = 0.4;

/** Strengths and shares are stored as bytes, this being 1. */
export const FULL = 255;

const sum = (numbers) => numbers.reduce((total, value) => total + value, 0);

/**
 * Inverts counted documents (null where a document lacks the language). For
 * each term id: the documents that have it, its BM25 strength in each without
 * the rarity, and the share of each document's meaning that it carries.
 */
export function invert(documents, vocabulary) {
  const lengths = documents.map((counted) => sum(counted?.counts ?? []));
  const usualLength = sum(lengths) / lengths.filter(Boolean).length;
  const postings = new Map();
  documents.forEach((counted, document) => {
    if (!counted) {
      return;
    }
    const {ids, counts} = counted;
    const damping =
      SATURATION *
      (1 - LENGTH_EFFECT + (LENGTH_EFFECT * lengths[document]) / usualLength);
    const meanings = counts.map(
      (count, at) => Math.min(count, 1) * vocabulary.rarity(ids[at]),
    );
    const meaning = sum(meanings);
    ids.forEach((id, at) => {
      if (!postings.has(id)) {
        postings.set(id, {documents: [], strengths: [], shares: []});
      }
      const posting = postings.get(id);
      posting.documents.push(document);
      posting.strengths.push(
        Math.round((FULL * counts[at]) / (counts[at] + damping)),
      );
      posting.shares.push(Math.round((FULL * meanings[at]) / meaning));
    });
  });
  return postings;
}
