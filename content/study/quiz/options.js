import {createHash} from 'node:crypto';

const OPTIONS = 4;
const POOL_BYTES = 4096;

/** Numbers in [0, 1) that depend only on `seed`, so that builds repeat. */
export function randomFrom(seed) {
  let pool;
  let used = 0;
  return () => {
    if (used % POOL_BYTES === 0) {
      pool = createHash('shake128', {outputLength: POOL_BYTES})
        .update(`${seed} ${used}`)
        .digest();
    }
    const value = pool.readUInt32BE(used % POOL_BYTES) / 2 ** 32;
    used += 4;
    return value;
  };
}

export const shuffled = (items, random) =>
  items
    .map((item) => ({item, order: random()}))
    .sort((a, b) => a.order - b.order)
    .map(({item}) => item);

function* triplesOf(items) {
  for (let third = 2; third < items.length; third++) {
    for (let second = 1; second < third; second++) {
      for (let first = 0; first < second; first++) {
        yield [items[first], items[second], items[third]];
      }
    }
  }
}

/** The places, shortest first, that the answer could take when sorted. */
function lengthRanks(answer, wrong) {
  const count = (test) => wrong.filter(test).length;
  const shorter = count(({length}) => length < answer.length);
  const equal = count(({length}) => length === answer.length);
  return Array.from({length: equal + 1}, (_, index) => shorter + index);
}

/**
 * Gives `deal(draft)` → `{options, answerIndex}`. It takes the three wrong
 * options that keep the answer as often the longest as the shortest, or either
 * of those between, over all that it has dealt.
 */
export function createDealer(random) {
  const dealtByRank = Array(OPTIONS).fill(0);
  const crowding = (ranks) =>
    ranks.reduce((sum, rank) => sum + dealtByRank[rank], 0) / ranks.length;

  return ({answer, wrong}) => {
    const {triple, ranks} = [...triplesOf(wrong)]
      .map((each) => ({triple: each, ranks: lengthRanks(answer, each)}))
      .reduce((best, next) =>
        crowding(next.ranks) < crowding(best.ranks) ? next : best,
      );
    ranks.forEach((rank) => (dealtByRank[rank] += 1 / ranks.length));

    const options = shuffled([answer, ...triple], random);
    return {options, answerIndex: options.indexOf(answer)};
  };
}
