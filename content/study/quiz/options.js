import {createHash} from 'node:crypto';

const OPTIONS = 4;

/** Numbers in [0, 1) that depend only on `seed`, so that builds repeat. */
export function randomFrom(seed) {
  let pool = Buffer.alloc(0);
  let refills = 0;
  return () => {
    if (pool.length === 0) {
      pool = createHash('shake128', {outputLength: 4096})
        .update(`${seed} ${refills++}`)
        .digest();
    }
    const value = pool.readUInt32BE() / 2 ** 32;
    pool = pool.subarray(4);
    return value;
  };
}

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

    const options = [answer, ...triple]
      .map((option) => ({option, order: random()}))
      .sort((a, b) => a.order - b.order)
      .map(({option}) => option);
    return {options, answerIndex: options.indexOf(answer)};
  };
}
