import {InvalidArgumentError} from 'commander';
import {z} from 'zod';

import {normalizeCode} from '../../logic/access/codes.js';
import {churchEntitlement, isEntitled} from '../../logic/access/entitlement.js';
import {requireUser} from '../accounts/users.js';
import {OperatorError} from '../errors.js';
import {
  addAdmin,
  createChurch,
  findChurch,
  listChurches,
  removeAdmin,
  updateChurch,
} from './churches.js';

const parsedBy = (schema, advice) => (value) => {
  const {data, error} = schema.safeParse(value.trim().replace(/\s+/g, ' '));
  if (error) {
    throw new InvalidArgumentError(advice);
  }
  return data;
};

const NAME = [
  '--name <name>',
  'the name that members see',
  parsedBy(z.string().min(1).max(120), 'Use 1 to 120 characters.'),
];
const SEATS = [
  '--seats <count>',
  'how many members can join',
  parsedBy(
    z.coerce.number().int().min(1).max(1_000_000),
    'Give a whole number from 1 to 1000000.',
  ),
];
const UNTIL = [
  '--until <YYYY-MM-DD>',
  "the plan's last day",
  parsedBy(z.iso.date(), 'Give a real date as YYYY-MM-DD.'),
];

const describe = ({name, memberCount, seatLimit, activeUntil, code}) =>
  `${name}: ${memberCount} of ${seatLimit} seats taken, until ${activeUntil}, code ${code}`;

/** A past day ends a plan on purpose, or is a slip in the year. */
function warnIfPast(until) {
  if (!isEntitled(churchEntitlement(until), new Date())) {
    console.warn(`${until} has passed, so this plan gives no access.`);
  }
}

async function requireChurch(db, code) {
  const church = await findChurch(db, {code: normalizeCode(code)});
  if (!church) {
    throw new OperatorError(
      `No church has the code ${code}. "church list" shows the current codes.`,
    );
  }
  return church;
}

export default function churchCommands(program, {withDatabase}) {
  const church = program.command('church').description('manage church plans');

  church
    .command('create')
    .description('create a church and print its code')
    .requiredOption(...NAME)
    .requiredOption(...SEATS)
    .requiredOption(...UNTIL)
    .requiredOption('--admin <email>', "the administrator's existing account")
    .action(({name, seats, until, admin}) =>
      withDatabase(async (db) => {
        const {id: adminId} = await requireUser(db, admin);
        const plan = {name, seatLimit: seats, activeUntil: until, adminId};
        warnIfPast(until);
        const created = await createChurch(db, plan);
        console.log(
          `Created ${name} with ${seats} seats until ${until}. Members join with:\n${created.code}`,
        );
      }),
    );

  church
    .command('renew <code>')
    .description('set a new last day; fewer seats remove no member')
    .requiredOption(...UNTIL)
    .option(...SEATS)
    .action((code, {until, seats}) =>
      withDatabase(async (db) => {
        const {id} = await requireChurch(db, code);
        warnIfPast(until);
        const changes = {activeUntil: until, seatLimit: seats};
        console.log(describe(await updateChurch(db, id, changes)));
      }),
    );

  church
    .command('admin <code> <email>')
    .description('add an administrator')
    .option('--remove', 'remove the administrator instead')
    .action((code, email, {remove}) =>
      withDatabase(async (db) => {
        const {id, name} = await requireChurch(db, code);
        const user = await requireUser(db, email);
        await (remove ? removeAdmin : addAdmin)(db, id, user.id);
        const state = remove ? 'no longer' : 'now';
        console.log(`${user.email} ${state} administers ${name}.`);
      }),
    );

  church
    .command('list')
    .description('list the churches')
    .action(() =>
      withDatabase(async (db) => {
        const lines = (await listChurches(db)).map(describe);
        console.log(lines.join('\n') || 'There are no churches yet.');
      }),
    );
}
