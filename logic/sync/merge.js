import {COLLECTIONS} from './collections.js';
import {isBlank} from '../journal/entry.js';
import {
  countOf,
  hasSeenAllOf,
  hasSeenTextOf,
  joinVersions,
  withEdit,
} from './versions.js';

/** Stands for every client that sends the bare records, without versions. */
const PLAIN_CLIENT = 'plain';

const plainEditOf = (version) =>
  withEdit(version, [PLAIN_CLIENT, countOf(version, PLAIN_CLIENT) + 1]);

function textLost(collection, loser, winner) {
  const {textOf} = COLLECTIONS[collection];
  const [lost, kept] = [textOf?.(loser), textOf?.(winner)];
  const isKept = lost?.title === kept?.title && lost?.body === kept?.body;
  return !lost || isBlank(lost) || isKept
    ? null
    : {source: collection, ...lost, updatedAt: loser.updatedAt};
}

function mergeVersioned(collection, stored, pushed, editVersion) {
  if (hasSeenTextOf(stored.version, editVersion)) {
    return null;
  }
  const edit = {...pushed, version: editVersion};
  // An edit made with the stored text in view is the later, whatever its clock.
  const follows = hasSeenTextOf(editVersion, stored.version);
  const [loser, winner] =
    follows || edit.updatedAt >= stored.updatedAt
      ? [stored, edit]
      : [edit, stored];
  return {
    record: {
      ...winner,
      updatedAt: (edit.updatedAt > stored.updatedAt ? edit : stored).updatedAt,
      version: joinVersions(loser.version, winner.version),
    },
    lost: follows ? null : textLost(collection, loser, winner),
    erasesRecovered: edit.deleted && hasSeenAllOf(editVersion, stored.version),
  };
}

function mergePlain(collection, stored, pushed, hasPulledStored) {
  if (pushed.updatedAt < stored.updatedAt) {
    return {
      record: stored,
      lost: stored.deleted ? null : textLost(collection, pushed, stored),
    };
  }
  const isKnown = hasPulledStored || pushed.deleted;
  return {
    record: {...pushed, version: plainEditOf(stored.version)},
    lost: isKnown ? null : textLost(collection, stored, pushed),
    erasesRecovered: pushed.deleted,
  };
}

/**
 * Last write wins. Gives null when the push brings nothing new, and otherwise
 * the `record` to store, the text that `lost` unseen, if any, and whether the
 * record's recovered texts go with it. Times are ISO 8601 in UTC.
 */
export function mergePush(collection, stored, push, hasPulledStored) {
  const {editVersion, ...pushed} = push;
  if (COLLECTIONS[collection].isSet) {
    return stored && stored.updatedAt <= pushed.updatedAt
      ? null
      : {record: {...pushed, deleted: false}};
  }
  if (!stored) {
    return {record: {...pushed, version: editVersion ?? plainEditOf([])}};
  }
  return editVersion
    ? mergeVersioned(collection, stored, pushed, editVersion)
    : mergePlain(collection, stored, pushed, hasPulledStored);
}
