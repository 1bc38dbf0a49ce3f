import {randomUUID} from 'node:crypto';

export const selectPrayers = (db, userId) =>
  db
    .selectFrom('createdPrayers')
    .select(['id', 'feeling', 'note', 'text', 'source', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt');

/** Resolves the new prayer's id. */
export async function savePrayer(db, userId, prayer, now) {
  const id = randomUUID();
  await db
    .insertInto('createdPrayers')
    .values({...prayer, id, userId, createdAt: now.toISOString()})
    .execute();
  return id;
}

/** Resolves whether there were any. */
export async function deletePrayers(db, userId) {
  const {numDeletedRows} = await db
    .deleteFrom('createdPrayers')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
