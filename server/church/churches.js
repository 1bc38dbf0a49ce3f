import {randomUUID} from 'node:crypto';

import {randomCode} from '../secrets.js';

const selectChurches = (db) =>
  db
    .selectFrom('churches')
    .selectAll('churches')
    .select((query) =>
      query
        .selectFrom('churchMembers')
        .select(query.fn.countAll().as('count'))
        .whereRef('churchMembers.churchId', '=', 'churches.id')
        .as('memberCount'),
    )
    .orderBy('name');

export const listChurches = (db) => selectChurches(db).execute();

/** The church with this `{id}` or `{code}`. */
export const findChurch = (db, key) =>
  selectChurches(db)
    .where((where) => where.and(key))
    .executeTakeFirst();

export const listAdministered = (db, userId) =>
  selectChurches(db)
    .innerJoin('churchAdmins', 'churchAdmins.churchId', 'churches.id')
    .where('churchAdmins.userId', '=', userId)
    .execute();

export const addAdmin = (db, churchId, userId) =>
  db
    .insertInto('churchAdmins')
    .values({churchId, userId})
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const removeAdmin = (db, churchId, userId) =>
  db
    .deleteFrom('churchAdmins')
    .where((where) => where.and({churchId, userId}))
    .execute();

export const createChurch = (db, {adminId, ...plan}) =>
  db.transaction().execute(async (trx) => {
    const church = {id: randomUUID(), code: randomCode(), ...plan};
    await trx.insertInto('churches').values(church).execute();
    await addAdmin(trx, church.id, adminId);
    return {...church, memberCount: 0};
  });

export async function updateChurch(db, id, changes) {
  await db.updateTable('churches').set(changes).where('id', '=', id).execute();
  return findChurch(db, {id});
}
