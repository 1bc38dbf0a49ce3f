/**
 * Hits are the places where something is printed: a list of
 * `{positions, width, isWhole}`, where each of the rising `positions` starts a
 * stretch of `width` positions, and `isWhole` is false for part of a word.
 */

function unite(first, second) {
  const united = new Int32Array(first.length + second.length);
  let count = 0;
  let next = 0;
  for (let index = 0; index < first.length; index++) {
    const position = first[index];
    while (next < second.length && second[next] <= position) {
      if (second[next] < position) {
        united[count++] = second[next];
      }
      next++;
    }
    united[count++] = position;
  }
  united.set(second.subarray(next), count);
  return united.subarray(0, count + second.length - next);
}

/** The same hits in as few lists as can be, which keeps joins linear. */
function compact(hits) {
  const kinds = new Map();
  const shortestFirst = hits
    .filter((hit) => hit.positions.length > 0)
    .sort((a, b) => a.positions.length - b.positions.length);
  for (const hit of shortestFirst) {
    const kind = hit.isWhole ? hit.width : -hit.width;
    const known = kinds.get(kind);
    kinds.set(
      kind,
      known ? {...hit, positions: unite(known.positions, hit.positions)} : hit,
    );
  }
  return [...kinds.values()];
}

function startsFollowedBy(starts, followers, distance) {
  const kept = new Int32Array(Math.min(starts.length, followers.length));
  let count = 0;
  let next = 0;
  for (let index = 0; index < starts.length; index++) {
    const wanted = starts[index] + distance;
    while (next < followers.length && followers[next] < wanted) {
      next++;
    }
    if (next === followers.length) {
      break;
    }
    if (followers[next] === wanted) {
      kept[count++] = starts[index];
    }
  }
  return kept.subarray(0, count);
}

const join = (left, right, gaps) =>
  left.flatMap((first) =>
    right.flatMap((second) =>
      gaps.map((gap) => ({
        positions: startsFollowedBy(
          first.positions,
          second.positions,
          first.width + gap,
        ),
        width: first.width + gap + second.width,
        isWhole: first.isWhole && second.isWhole,
      })),
    ),
  );

/** Where each of `row` follows the one before, at one of the `gaps`. */
export function inSequence(row, gaps) {
  return row.reduce((left, right) =>
    left.length === 0
      ? left
      : compact(join(compact(left), compact(right), gaps)),
  );
}

export const wholeHits = (hits) => hits.filter((hit) => hit.isWhole);
