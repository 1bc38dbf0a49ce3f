import {CompiledQuery, SqliteDriver} from 'kysely';

import {createWriteAheadLog} from './writeAheadLog.js';

const MAX_KEPT_STATEMENTS = 300;
const MAX_KEPT_SQL_LENGTH = 2000;

/** The database as Kysely uses it, keeping statements and telling of writes. */
function watchStatements(database, onWrite) {
  const kept = new Map();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
    prepare(sql) {
      const statement = kept.get(sql) ?? database.prepare(sql);
      if (kept.size >= MAX_KEPT_STATEMENTS) {
        kept.clear();
      }
      if (sql.length <= MAX_KEPT_SQL_LENGTH) {
        kept.set(sql, statement);
      }
      if (!statement.readonly) {
        onWrite();
      }
      return statement;
    },
  };
}

/**
 * A write resolves only once it is on the disk, as with `synchronous = FULL`.
 * It waits for that after giving up the connection, so writes share a flush
 * and nothing else waits for it.
 */
export class DurableDriver extends SqliteDriver {
  #log;
  #turn;
  #lastTurn = Promise.resolve();

  constructor(database) {
    const onWrite = () => (this.#turn.hasWritten = true);
    super({database: watchStatements(database, onWrite)});
    this.#log = createWriteAheadLog(database.name, async (work) => {
      const turn = await this.#takeTurn();
      return work().finally(turn.end);
    });
  }

  // A queue of our own: Kysely's lock wakes every waiter at each release.
  async #takeTurn() {
    const earlier = this.#lastTurn;
    const turn = {hasWritten: false};
    this.#lastTurn = new Promise((resolve) => (turn.end = resolve));
    await earlier;
    return turn;
  }

  async acquireConnection() {
    this.#turn = await this.#takeTurn();
    return super.acquireConnection();
  }

  async releaseConnection() {
    const {hasWritten, end} = this.#turn;
    await super.releaseConnection();
    end();
    if (hasWritten) {
      await this.#log.flush();
    }
  }

  // A plain `begin` that reads and then writes fails at once, without
  // waiting, when an operator's command has written in between.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk; a second rollback would fail
  // and hide that cause.
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch(() => {});
  }

  emptyLog() {
    return this.#log.empty();
  }

  async destroy() {
    await this.#log.close();
    await super.destroy();
  }
}
