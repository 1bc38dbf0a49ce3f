import {
  COLLECTION_NAMES,
  COLLECTIONS,
  fromLists,
  lastOfEach,
  toLists,
} from './collections.js';
import {editKey} from './shelf.js';

// Well under the server's limits, to pass a slow line within the timeout.
const BATCH_RECORDS = 500;
const BATCH_CHARACTERS = 200_000;
const MOST_PAGES_PER_WRITE = 8;

const keyOf = ({collection, record}) => editKey(collection, record.id);

export const isMember = ({collection}) => COLLECTIONS[collection].isSet;
export const isRecord = (change) => !isMember(change);

function fitOneRequest(changes) {
  let characters = 0;
  return changes.slice(0, BATCH_RECORDS).filter((change) => {
    const fits = characters < BATCH_CHARACTERS;
    characters += JSON.stringify(change).length;
    return fits;
  });
}

/** The oldest queued edits that fit one request, passing over `skipped`. */
export async function nextBatch(shelf, skipped) {
  const keys = [...shelf.queued].filter((key) => !skipped.has(key));
  return fitOneRequest(await shelf.read(keys.slice(0, BATCH_RECORDS)));
}

/**
 * Passes all that the device holds to `push`, a batch at a time. The queue has
 * no room for it, so records come straight from `readCopies`, in order of id.
 */
export async function pushEverything(sets, readCopies, push) {
  const readMembers = (collection, afterId) =>
    Object.keys(sets[collection])
      .filter((id) => id > afterId)
      .sort()
      .map((id) => ({id, updatedAt: sets[collection][id]}));

  for (const collection of COLLECTION_NAMES) {
    const read = isMember({collection}) ? readMembers : readCopies;
    let records = await read(collection, '', BATCH_RECORDS);
    while (records.length > 0) {
      const batch = fitOneRequest(
        records.map((record) => ({collection, record})),
      );
      await push(batch);
      const lastId = batch[batch.length - 1].record.id;
      records = await read(collection, lastId, BATCH_RECORDS);
    }
  }
}

// The version goes under another name than it comes, so that a plain client
// can send back a record that it pulled and edited.
export const toRequest = (batch, cursor, expectedUserId) => ({
  cursor,
  expectedUserId,
  ...toLists(
    batch.map(({collection, record: {version, ...record}}) => ({
      collection,
      record: {...record, editVersion: version},
    })),
  ),
});

/**
 * A reply and the pages after it as one, since a write of the copies costs
 * nearly as much for one page as for many. A failure keeps what came before.
 */
export async function withNextPages(first, pullAfter) {
  const pages = [first];
  let last = first;
  while (last.more && pages.length < MOST_PAGES_PER_WRITE) {
    const page = await pullAfter(last.cursor).catch(() => null);
    if (!page || page.resend) {
      break;
    }
    pages.push(page);
    last = page;
  }
  return {...last, ...toLists(lastOfEach(pages.flatMap(fromLists)))};
}

/**
 * What a reply means for the device: the keys that may leave the queue, and
 * the changes to take. An edit made meanwhile stays queued and in view.
 */
export async function readReply(shelf, batch, reply, refused) {
  const queuedNow = await shelf.read(batch.map(keyOf));
  const settled = new Set(
    batch
      .filter(
        (sent, index) =>
          JSON.stringify(sent) === JSON.stringify(queuedNow[index]),
      )
      .map(keyOf)
      .filter((key) => !refused.has(key)),
  );
  const isWaiting = (key) => shelf.queued.has(key) && !settled.has(key);
  return {
    settled: [...settled],
    pulled: fromLists(reply).filter(
      (change) => isMember(change) || !isWaiting(keyOf(change)),
    ),
  };
}
