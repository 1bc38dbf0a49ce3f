import {ApiError} from '../errors.js';
import {countedDay} from './countedDay.js';
import {localDay} from './localDay.js';

const WHOLE_SERVER = 'server';

const rowKey = ({userId, counter}) => ({
  owner: userId ?? WHOLE_SERVER,
  counter,
});

const emptyCount = (day, now) => ({
  day,
  startedAt: now.toISOString(),
  used: 0,
  keys: [],
});

function currentCount(row, now, timeZone) {
  const day = countedDay(row, now, timeZone);
  return day === row.day
    ? {...row, keys: JSON.parse(row.keys)}
    : emptyCount(day, now);
}

/**
 * Named daily counters. A counter is `{counter, limit, userId, timeZone}`;
 * without `userId` it counts for the whole server, by UTC.
 */
export function createDailyCounts(db, clock) {
  /** Runs `work(count, save)` while no other request or server has the row. */
  function withLockedCount({timeZone = 'UTC', ...counter}, work) {
    return db.transaction().execute(async (trx) => {
      const now = clock();
      const row = await trx
        .insertInto('dailyCounts')
        .values({
          ...rowKey(counter),
          ...emptyCount(localDay(now, timeZone), now),
          userId: counter.userId ?? null,
          keys: '[]',
        })
        // An update that changes nothing still takes the row's lock.
        .onConflict((conflict) =>
          conflict
            .columns(['owner', 'counter'])
            .doUpdateSet({counter: counter.counter}),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      const save = ({day, startedAt, used, keys}) =>
        trx
          .updateTable('dailyCounts')
          .set({day, startedAt, used, keys: JSON.stringify(keys)})
          .where((where) => where.and(rowKey(counter)))
          .execute();
      return work(currentCount(row, now, timeZone), save);
    });
  }

  function createRefund(counter, day) {
    let refunded;
    const giveBack = async (count, save) => {
      if (count.day === day) {
        const keys = count.keys.filter((key) => key !== counter.key);
        await save({...count, keys, used: count.used - 1});
      }
    };
    return () => (refunded ??= withLockedCount(counter, giveBack));
  }

  /**
   * Takes one use and gives `{remaining, repeated, refund}`, or null when none
   * is left. A `key` that was counted today is `repeated`, and costs nothing.
   */
  const tryReserve = (counter) =>
    withLockedCount(counter, async (count, save) => {
      const {key, limit} = counter;
      if (count.keys.includes(key)) {
        const remaining = Math.max(0, limit - count.used);
        return {remaining, repeated: true, refund: async () => {}};
      }
      if (count.used >= limit) {
        return null;
      }
      const used = count.used + 1;
      const keys = key === undefined ? count.keys : [...count.keys, key];
      await save({...count, used, keys});
      const refund = createRefund(counter, count.day);
      return {remaining: limit - used, repeated: false, refund};
    });

  /** Like `tryReserve`, but a spent count is a 429 that carries `details`. */
  async function reserve(counter, details) {
    const reservation = await tryReserve(counter);
    if (!reservation) {
      const {limit} = counter;
      throw new ApiError(
        429,
        'daily_limit',
        `You have used all ${limit} for today. The count starts again at midnight.`,
        {limit, remaining: 0, ...details},
      );
    }
    return reservation;
  }

  /** `{remaining, keys}` for today, without taking anything. */
  async function peek({limit, timeZone = 'UTC', ...counter}) {
    const row = await db
      .selectFrom('dailyCounts')
      .selectAll()
      .where((where) => where.and(rowKey(counter)))
      .executeTakeFirst();
    const {used = 0, keys = []} = row
      ? currentCount(row, clock(), timeZone)
      : {};
    return {remaining: Math.max(0, limit - used), keys};
  }

  return {reserve, tryReserve, peek};
}
