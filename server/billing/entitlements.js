import {
  churchEntitlement,
  longestEntitlement,
} from '../../logic/access/entitlement.js';

/** The later of the user's own subscription and their church's plan. */
export async function findEntitlement(db, userId, now) {
  const {expiresAt = null, activeUntil} =
    (await db
      .selectFrom('users')
      .leftJoin('subscriptions', 'subscriptions.userId', 'users.id')
      .leftJoin('churchMembers', 'churchMembers.userId', 'users.id')
      .leftJoin('churches', 'churches.id', 'churchMembers.churchId')
      .select(['expiresAt', 'activeUntil'])
      .where('users.id', '=', userId)
      .executeTakeFirst()) ?? {};
  const personal = {source: 'personal', expiresAt};
  return longestEntitlement(
    activeUntil ? [personal, churchEntitlement(activeUntil)] : [personal],
    now,
  );
}

/** Never shortens a subscription, so a purchase is safe to repeat. */
export const subscribeUntil = (db, userId, expiresAt) =>
  db
    .insertInto('subscriptions')
    .values({userId, expiresAt})
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({expiresAt})
        .where('subscriptions.expiresAt', '<', expiresAt),
    )
    .execute();
