import {NO_SETS, addMembers} from './sets.js';

const READ_AT_ONCE = 100;

export const editKey = (collection, id) => `queue.${collection}.${id}`;
const isEditKey = (key) => key.startsWith('queue.');
const isUnsent = (key) => !['sets', 'device'].includes(key);

/**
 * One owner's part of async-storage: the queue, with a key for each edited
 * record, the sets, the device's edit count and the drafts.
 */
export async function openShelf(storage, owner) {
  const prefix = `sync.${owner}.`;
  const inFull = (keys) => keys.map((key) => prefix + key);
  const allKeys = async () =>
    (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  async function read(keys) {
    const values = [];
    for (let start = 0; start < keys.length; start += READ_AT_ONCE) {
      const some = inFull(keys.slice(start, start + READ_AT_ONCE));
      const texts = new Map(await storage.multiGet(some));
      values.push(...some.map((key) => JSON.parse(texts.get(key))));
    }
    return values;
  }

  const write = (entries) =>
    storage.multiSet(
      entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
    );

  async function remove(keys) {
    if (keys.length > 0) {
      await storage.multiRemove(inFull(keys));
    }
  }

  const [sets, device] = await read(['sets', 'device']);
  const shelf = {
    owner,
    sets: {...NO_SETS, ...sets},
    device,
    queued: new Set((await allKeys()).filter(isEditKey)),
    keys: allKeys,
    read,
    write,
    remove,

    readQueue: () => read([...shelf.queued]),

    async setDevice(next) {
      await write([['device', next]]);
      shelf.device = next;
    },

    async enqueue(changes) {
      const entries = changes.map((change) => [
        editKey(change.collection, change.record.id),
        change,
      ]);
      if (entries.length > 0) {
        await write(entries);
        entries.forEach(([key]) => shelf.queued.add(key));
      }
    },

    async dequeue(keys) {
      await remove(keys);
      keys.forEach((key) => shelf.queued.delete(key));
    },

    async unite(members) {
      const united = addMembers(shelf.sets, members);
      if (united !== shelf.sets) {
        await write([['sets', united]]);
        shelf.sets = united;
      }
    },

    /** One by one, so that the move needs no spare room in a full store. */
    async moveUnsentTo(other) {
      for (const key of (await allKeys()).filter(isUnsent)) {
        await other.write([[key, ...(await read([key]))]]);
        await shelf.dequeue([key]);
      }
    },

    clear: async () => remove(await allKeys()),
  };
  return shelf;
}
