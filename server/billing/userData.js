export default async function exportSubscription(db, userId) {
  const subscription = await db
    .selectFrom('subscriptions')
    .select('expiresAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {subscription: subscription ?? null};
}
