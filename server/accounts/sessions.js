import {randomBytes} from 'node:crypto';

import {compiledQuery} from '../database/compiledQuery.js';
import {hashSecret} from '../secrets.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const IDLE_DAYS = 365;
const TOKEN_BYTES = 32;

const daysBefore = (now, days) => new Date(now - days * DAY_MS).toISOString();

/** Signs `user` in, and gives the only copy of the token. */
export async function startSession(db, {id, email}, now) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .deleteFrom('sessions')
    .where('userId', '=', id)
    .where('lastUsedAt', '<=', daysBefore(now, IDLE_DAYS))
    .execute();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashSecret(token),
      userId: id,
      lastUsedAt: now.toISOString(),
    })
    .execute();
  return {token, user: {id, email}};
}

const selectSession = compiledQuery((db, {tokenHash, usedAfter}) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'userId', 'email', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', usedAfter),
);

export async function findSession(db, token, now) {
  const tokenHash = hashSecret(token);
  const usedAfter = daysBefore(now, IDLE_DAYS);
  const [session] = await selectSession(db, {tokenHash, usedAfter});
  // At most one write a day keeps a session alive. It can wait for a later
  // request, so a full disk stops nobody from reading their journal.
  if (session && session.lastUsedAt < daysBefore(now, 1)) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: now.toISOString()})
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch(() => {});
  }
  return session;
}

export const endSession = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const endOtherSessions = (db, userId, keptTokenHash = '') =>
  db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
