export async function up({schema}) {
  await schema.alterTable('syncAccounts').addColumn('spans', 'text').execute();
}
