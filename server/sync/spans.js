import {compiledQuery} from '../database/compiledQuery.js';

// An account's spans, `{run, first, last}`, are the positions that each run of
// a server has given out. Positions follow the clock, so those given out after
// a backup lie in no span once it is restored, by whatever tool.

const MAX_SPANS = 32;

/** The spans of a row of syncAccounts. One that lists none has lost nothing. */
export const spansOf = ({spans, position}) =>
  spans ? JSON.parse(spans) : [{first: 0, last: position}];

export function withSpan(spans, span) {
  const own = spans.find(({run}) => run === span.run);
  const all = [
    ...spans.filter((other) => other !== own),
    {...span, first: own?.first ?? span.first},
  ];
  if (all.length <= MAX_SPANS) {
    return all;
  }
  const [oldest, next, ...rest] = all;
  const first = Math.min(oldest.first, next.first);
  return [{first, last: next.last}, ...rest];
}

const selectAccount = compiledQuery((db, {userId}) =>
  db
    .selectFrom('syncAccounts')
    .select(['spans', 'position'])
    .where('userId', '=', userId),
);

/** The cursor itself, or an earlier one if the database has lost its edits. */
export async function lastKnownCursor(db, userId, cursor) {
  const [account] = cursor > 0 ? await selectAccount(db, {userId}) : [];
  const reached = (account ? spansOf(account) : [])
    .filter(({first}) => first <= cursor)
    .map(({last}) => Math.min(last, cursor));
  return Math.max(0, ...reached);
}
