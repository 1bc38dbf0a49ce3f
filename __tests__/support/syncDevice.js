import {randomUUID} from 'node:crypto';

import {AppError} from '../../logic/AppError.js';
import {createReplica} from '../../logic/sync/replica.js';

/** A journal entry as a plain client sends it. */
export const entryOf = (fields) => ({
  id: randomUUID(),
  kind: 'prayer',
  title: '',
  body: 'Amen',
  answered: false,
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-01T00:00:00.000Z',
  deleted: false,
  ...fields,
});

export const markOf = (fields) => ({
  id: randomUUID(),
  translationId: 'bsb',
  verseRef: 'John 10:11',
  kind: 'highlight',
  color: 'yellow',
  noteText: null,
  updatedAt: '2026-01-01T00:00:00.000Z',
  deleted: false,
  ...fields,
});

/** Every page after the cursor, as `{journal, cursor}`. */
export async function pullJournal(client, cursor = null) {
  const {body} = await client.post('/sync', {cursor});
  const rest = body.more ? await pullJournal(client, body.cursor) : null;
  return {
    journal: [...body.journal, ...(rest?.journal ?? [])],
    cursor: (rest ?? body).cursor,
  };
}

/**
 * The app's own replica on storage in memory, talking to a test server as
 * `user`. Set `inFlight` to act, or throw, between a request and its reply,
 * and `writesLeft` to kill the app at a later write.
 */
export async function startDevice(user, now = () => new Date()) {
  const values = new Map();
  const rows = new Map();
  let copiesState;
  const device = {user, values, writesLeft: Infinity};

  const writing =
    (write) =>
    async (...args) => {
      if (device.writesLeft-- <= 0) {
        throw new AppError('killed');
      }
      write(...args);
    };

  const parts = {
    now,
    newId: randomUUID,
    onChange: (change) => Object.assign(device, change),
    storage: {
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) =>
        keys.map((key) => [key, values.get(key) ?? null]),
      multiSet: writing((pairs) =>
        pairs.forEach((pair) => values.set(...pair)),
      ),
      multiRemove: writing((keys) => keys.forEach((key) => values.delete(key))),
    },
    copies: {
      readState: async () => copiesState,
      readAfter: async (name, afterId, limit) =>
        device
          .list(name)
          .filter(({id}) => id > afterId)
          .slice(0, limit),
      write: writing((changes, state, {wipe} = {}) => {
        if (wipe) {
          rows.clear();
        }
        changes.forEach((change) =>
          rows.set(`${change.collection}/${change.record.id}`, change),
        );
        copiesState = state;
      }),
    },
    async send(request) {
      const {status, body} = await device.user.post('/sync', request);
      await device.inFlight?.();
      if (status !== 200) {
        throw new AppError(body.code);
      }
      return body;
    },
  };

  Object.assign(device, {
    async restart() {
      Object.assign(device, {inFlight: null, writesLeft: Infinity});
      device.replica = createReplica(parts);
      await device.replica.open(device.user?.id);
      await device.replica.ready();
    },
    async signIn(next) {
      device.user = next;
      await device.replica.open(next.id, {isSignIn: true});
      await device.replica.ready();
    },
    save: (record, collection = 'journal') =>
      device.replica.save(collection, [record]),
    sync: () => device.replica.sync(),
    list: (name = 'journal') =>
      [...rows.values()]
        .filter(
          ({collection, record}) => collection === name && !record.deleted,
        )
        .map(({record}) => record)
        .sort((a, b) => (a.id < b.id ? -1 : 1)),
    bodies: (name) => device.list(name).map(({body}) => body),
    edit: (fields) => device.save({...device.list()[0], ...fields}),
  });
  await device.restart();
  return device;
}
