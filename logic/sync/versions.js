// A version is a list of `[device, count]`: the latest edit of each device that
// a record has taken in. The last pair is the edit whose text it holds.

/** Forgetting a device can only cause a needless recovered text. */
export const MAX_VERSION_DEVICES = 32;

export const countOf = (version, device) =>
  version.find(([known]) => known === device)?.[1] ?? 0;

const includes = (version, [device, count]) =>
  countOf(version, device) >= count;

export const withEdit = (version, edit) =>
  [...version.filter(([device]) => device !== edit[0]), edit].slice(
    -MAX_VERSION_DEVICES,
  );

export const hasSeenTextOf = (version, other) =>
  includes(version, other[other.length - 1]);

export const hasSeenAllOf = (version, other) =>
  other.every((edit) => includes(version, edit));

export const joinVersions = (loser, winner) =>
  winner.reduce(
    (joined, [device, count]) =>
      withEdit(joined, [device, Math.max(count, countOf(loser, device))]),
    loser,
  );
