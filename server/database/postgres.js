import {PostgresDialect} from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 15_000;

// A lost connection fails its query, which is where it is reported. Left
// unheard, the accompanying event would end the process.
const ignoreEvent = () => {};

/**
 * After a timeout the query may still run, and its transaction stay open. Back
 * in the pool, the connection would take other requests' writes into it.
 */
class SingleTimeoutClient extends pg.Client {
  async query(...args) {
    try {
      return await super.query(...args);
    } catch (error) {
      if (error.message === 'Query read timeout') {
        await this.end();
      }
      throw error;
    }
  }
}

export function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  // Counts and bigint columns come back as numbers, as they do from SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    Client: SingleTimeoutClient,
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreEvent);
  pool.on('connect', (client) => client.on('error', ignoreEvent));
  return new PostgresDialect({pool});
}
