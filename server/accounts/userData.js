export default async function exportAccount(db, userId) {
  return {
    account: await db
      .selectFrom('users')
      .select(['id', 'email', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  };
}
