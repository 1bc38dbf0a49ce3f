import {churchEntitlement, isEntitled} from '../../logic/access/entitlement.js';
import {ApiError} from '../errors.js';
import {findChurch} from './churches.js';

export const findMembership = (db, userId) =>
  db
    .selectFrom('churchMembers')
    .innerJoin('churches', 'churches.id', 'churchMembers.churchId')
    .select(['churchId', 'name', 'activeUntil', 'joinedAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();

/** A reader has one seat: joining another church gives up the one before. */
export const joinChurch = (db, churchId, userId, now) =>
  db.transaction().execute(async (trx) => {
    // An update that changes nothing makes other joiners wait for the count.
    await trx
      .updateTable('churches')
      .set((query) => ({seatLimit: query.ref('seatLimit')}))
      .where('id', '=', churchId)
      .execute();
    const church = await findChurch(trx, {id: churchId});
    if (!isEntitled(churchEntitlement(church.activeUntil), now)) {
      throw new ApiError(409, 'church_lapsed', "This church's plan has ended");
    }
    if ((await findMembership(trx, userId))?.churchId === churchId) {
      return;
    }
    if (church.memberCount >= church.seatLimit) {
      throw new ApiError(409, 'church_full', 'This church has no free places');
    }
    const seat = {churchId, joinedAt: now.toISOString()};
    await trx
      .insertInto('churchMembers')
      .values({userId, ...seat})
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(seat))
      .execute();
  });

export const leaveChurch = (db, userId) =>
  db.deleteFrom('churchMembers').where('userId', '=', userId).execute();
