import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import {AppError} from '../../logic/AppError';
import {createReplica} from '../../logic/sync/replica';
import {postSync} from '../api/sync';
import {copies} from './copies';
import {userDatabase} from './userDatabase';

const storage = Object.fromEntries(
  ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'].map((method) => [
    method,
    (...args) =>
      AsyncStorage[method](...args).catch(() => {
        throw new AppError('storage_failed');
      }),
  ]),
);

let listener;

export function onReplicaChange(next) {
  listener = next;
}

export const replica = createReplica({
  storage,
  copies,
  send: postSync,
  now: () => new Date(),
  newId: () => uuid.v4().slice(-12),
  onChange: (change) => listener?.(change),
});

/** Every read of a user's records goes through here, and so is that user's. */
export async function selectRecords(table, clauses, params) {
  await replica.ready();
  const database = await userDatabase();
  const sql = `SELECT record FROM ${table} ${clauses}`;
  const rows = await database.all(sql, params);
  return rows.map(({record}) => JSON.parse(record));
}
