export default async function exportUsage(db, userId) {
  return {
    usage: await db
      .selectFrom('dailyCounts')
      .select(['counter', 'day', 'used'])
      .where('userId', '=', userId)
      .execute(),
  };
}
