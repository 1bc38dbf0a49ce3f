import {AppError} from '../AppError.js';
import {COLLECTION_NAMES, eraseIfDeleted} from './collections.js';
import {
  isMember,
  isRecord,
  nextBatch,
  pushEverything,
  readReply,
  toRequest,
  withNextPages,
} from './exchange.js';
import {editKey, openShelf} from './shelf.js';
import {withEdit} from './versions.js';

const GUEST = 'guest';

/**
 * The device's side of sync. `storage` is async-storage. `copies` holds one
 * owner's records: `readState()`, `readAfter(collection, id, limit)`,
 * `discard()` and `write(changes, state, {wipe})`, which is all or nothing. `send` posts a
 * request, and `onChange` hears of each change.
 */
export function createReplica({storage, copies, send, now, newId, onChange}) {
  let shelf = null;
  // `{owner, cursor, editCount}` of the copies, once they match the shelf.
  let state = null;
  let lastTurn = Promise.resolve();

  /** Storage is changed by one task at a time; no task waits for the network. */
  function inTurn(task) {
    const turn = lastTurn.then(task);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  /** A task for the present owner, which must never run for the next one. */
  function forOwner(task, expected = shelf) {
    return inTurn(() => {
      if (!expected) {
        throw new AppError('storage_unavailable');
      }
      if (expected.owner !== shelf?.owner) {
        throw new AppError('cancelled');
      }
      return task();
    });
  }

  const announce = (changes) =>
    onChange({
      unsyncedCount: shelf.owner === GUEST ? 0 : shelf.queued.size,
      sets: shelf.sets,
      collections: [...new Set(changes.map(({collection}) => collection))],
    });

  async function writeCopies(changes, next, options) {
    state = null;
    await copies.write(changes.filter(isRecord), next, options);
    state = next;
  }

  /** Replays the queue where the copies lag it or are another owner's. */
  async function alignCopies() {
    state ??= await copies.readState();
    const {owner, device} = shelf;
    const wipe = state?.owner !== owner;
    if (wipe || state.editCount !== device.count) {
      const cursor = wipe ? null : state.cursor;
      const next = {owner, cursor, editCount: device.count};
      await writeCopies(await shelf.readQueue(), next, {wipe});
    }
  }

  // The count moves first, so that the copies are seen to lag after a crash.
  const countEdit = (target) =>
    target.setDevice({...target.device, count: target.device.count + 1});

  async function adoptGuestEdits(userShelf) {
    const guestShelf = await openShelf(storage, GUEST);
    const changes = await guestShelf.readQueue();
    if (changes.length > 0) {
      await countEdit(userShelf);
      await userShelf.unite(changes.filter(isMember));
    }
    // One by one, so that the move needs no spare room in a full store.
    for (const change of changes) {
      await userShelf.enqueue(change.record.deleted ? [] : [change]);
      await guestShelf.dequeue([editKey(change.collection, change.record.id)]);
    }
    await guestShelf.clear();
  }

  async function switchTo(owner, isSignIn) {
    shelf = null;
    state = null;
    const next = await openShelf(storage, owner);
    // A restored backup must sign in, so two phones never share an id.
    if (isSignIn || !next.device) {
      await next.setDevice({id: newId(), count: next.device?.count ?? 0});
    }
    if (owner !== GUEST) {
      await adoptGuestEdits(next);
    }
    shelf = next;
    announce([]);
  }

  async function save(collection, records) {
    await alignCopies();
    await countEdit(shelf);
    const {id, count} = shelf.device;
    const updatedAt = now().toISOString();
    const changes = records.map((record) => ({
      collection,
      record: eraseIfDeleted(collection, {
        ...record,
        updatedAt,
        version: withEdit(record.version ?? [], [id, count]),
      }),
    }));
    await shelf.enqueue(changes);
    await writeCopies(changes, {...state, editCount: count});
    announce(changes);
  }

  async function addToSet(collection, id) {
    if (!shelf.sets[collection][id]) {
      const record = {id, updatedAt: now().toISOString()};
      await shelf.enqueue([{collection, record}]);
      await shelf.unite([{collection, record}]);
      announce([]);
    }
  }

  async function takeReply(batch, reply, refused) {
    const {settled, pulled} = await readReply(shelf, batch, reply, refused);
    await shelf.unite(pulled.filter(isMember));
    if (pulled.length > 0) {
      await writeCopies(pulled, {...state, cursor: reply.cursor});
    }
    // Last, since a crash before this only repeats the push.
    await shelf.dequeue(settled);
    announce(pulled);
    return reply.more || [...shelf.queued].some((key) => !refused.has(key));
  }

  /** A step of a sync. The copies were wiped if the user left and came back. */
  const whileOpen = (started, task) =>
    forOwner(async () => {
      if (shelf !== started) {
        throw new AppError('cancelled');
      }
      await alignCopies();
      return task();
    }, started);

  /** `post(batch, cursor)` sends one request and gives its reply. */
  function pushCopies(started, firstCursor, post) {
    let cursor = firstCursor;
    return pushEverything(
      started.sets,
      (...page) => whileOpen(started, () => copies.readAfter(...page)),
      async (batch) => {
        ({cursor} = await post(batch, cursor));
      },
    );
  }

  /**
   * Gives a restored server what its backup lacks. The old cursor stays until
   * the end, so an interrupted resend is asked for again.
   */
  async function resend(started, firstCursor) {
    await pushCopies(started, firstCursor, (batch, cursor) =>
      send(toRequest(batch, cursor, started.owner)),
    );
    await whileOpen(started, () => writeCopies([], {...state, cursor: null}));
  }

  async function handOver(userId, sendAsUser) {
    const started = shelf;
    // Fails by name where no storage is open.
    await whileOpen(started, () => {});
    await pushCopies(started, null, async (batch, cursor) => {
      const reply = await sendAsUser(toRequest(batch, cursor, userId));
      const lost = reply.refused.find(
        ({collection, id}) => !started.queued.has(editKey(collection, id)),
      );
      if (lost) {
        throw new AppError(lost.code);
      }
      return reply;
    });
    await whileOpen(started, async () =>
      started.moveUnsentTo(await openShelf(storage, userId)),
    );
  }

  async function sync() {
    const started = shelf;
    const refused = new Map();
    for (let more = true; more;) {
      const [batch, cursor] = await whileOpen(started, async () => [
        await nextBatch(shelf, refused),
        state.cursor,
      ]);
      const first = await send(toRequest(batch, cursor, started.owner));
      if (first.resend) {
        await resend(started, first.cursor);
        continue;
      }
      for (const {collection, id, code} of first.refused) {
        refused.set(editKey(collection, id), code);
      }
      const reply = await withNextPages(first, (after) =>
        send(toRequest([], after, started.owner)),
      );
      more = await whileOpen(started, () => takeReply(batch, reply, refused));
    }
    return [...refused.values()];
  }

  return {
    /** Another user's queue is left as it is. A guest's joins the account. */
    open: (userId, {isSignIn} = {}) =>
      inTurn(() => switchTo(userId ?? GUEST, isSignIn)),

    /** Removes everything of the present owner's, and goes on as a guest. */
    forget: () =>
      inTurn(async () => {
        await shelf?.clear();
        await switchTo(GUEST);
        await alignCopies();
      }),

    /** Starts the copies anew from the queue; the next sync brings the rest. */
    recopy: () =>
      forOwner(async () => {
        await copies.discard();
        await switchTo(shelf.owner);
        await alignCopies();
        announce(COLLECTION_NAMES.map((collection) => ({collection})));
      }),

    /** Resolves once the copies are the present owner's and may be read. */
    ready: async () =>
      state && state.owner === shelf?.owner
        ? undefined
        : inTurn(() => shelf).then((open) => forOwner(alignCopies, open)),

    /** A record's `version` is the one that was in view when it was edited. */
    save: (collection, records) => forOwner(() => save(collection, records)),

    addToSet: (collection, id) => forOwner(() => addToSet(collection, id)),

    /** Pushes and pulls everything. Gives the codes of the refused records. */
    sync,

    /**
     * Gives all that the present owner has to another account, before that one
     * is opened. The copies stay as they are, so a failure loses nothing.
     */
    handOver,

    /** Runs `task(shelf)`, for what else an owner keeps there. */
    withShelf: (task) => forOwner(() => task(shelf)),
  };
}
