import {createHash} from 'node:crypto';

import {pushedRecordSchemas} from '../../logic/api/sync.js';
import {eraseIfDeleted, fromLists} from '../../logic/sync/collections.js';

export const refusal = (collection, id, code, message) => ({
  collection,
  id: typeof id === 'string' ? id.slice(0, 100) : null,
  code,
  message,
});

function withTimesClamped(collection, record, now) {
  const clamp = (time) =>
    new Date(Math.max(0, Math.min(Date.parse(time), now))).toISOString();
  const {updatedAt, createdAt = updatedAt} = record;
  return {
    ...record,
    ...(collection === 'journal' && {createdAt: clamp(createdAt)}),
    updatedAt: clamp(updatedAt),
  };
}

const fingerprintOf = (record) =>
  createHash('sha256')
    .update(JSON.stringify(record))
    .digest('base64url')
    .slice(0, 11);

/** Sorts a request's records into `pushes` and the `refused`. */
export function checkRecords(lists, now) {
  const pushes = [];
  const refused = [];
  for (const {collection, record} of fromLists(lists)) {
    const {data, error} = pushedRecordSchemas[collection].safeParse(
      eraseIfDeleted(collection, record),
    );
    if (error) {
      const [{path, message, params}] = error.issues;
      refused.push(
        refusal(
          collection,
          record?.id,
          params?.code ?? 'invalid_record',
          params ? message : `${path[0] ?? 'record'}: ${message}`,
        ),
      );
    } else {
      pushes.push({
        collection,
        record: withTimesClamped(collection, data, now),
        // A clamped time differs at each try, so it can't tell a repeat.
        fingerprint: data.editVersion ? null : fingerprintOf(data),
      });
    }
  }
  return {pushes, refused};
}
