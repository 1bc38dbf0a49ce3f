/**
 * For the queries of every sync, which Kysely takes longer to build than SQLite
 * to run. `build(db, values)` is called once for each database, with stand-ins
 * for the values, so it must not read them. Gives `(db, values, trx?) => rows`.
 */
export function compiledQuery(build) {
  const compiled = new WeakMap();
  return async (db, values, trx = db) => {
    if (!compiled.has(db)) {
      const standIns = Object.keys(values).map((name) => [name, {name}]);
      compiled.set(db, build(db, Object.fromEntries(standIns)).compile());
    }
    const query = compiled.get(db);
    const parameters = query.parameters.map((parameter) =>
      parameter?.name ? values[parameter.name] : parameter,
    );
    return (await trx.executeQuery({...query, parameters})).rows;
  };
}
