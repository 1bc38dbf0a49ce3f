import {issueResetCode} from './resetCodes.js';
import {requireUser} from './users.js';

const CODE_HOURS = 24;

export default function accountCommands(program, {withDatabase}) {
  program
    .command('account')
    .description("look after readers' accounts")
    .command('reset <email>')
    .description('print a code with which a reader can choose a new password')
    .action((email) =>
      withDatabase(async (db) => {
        const user = await requireUser(db, email);
        const minutes = CODE_HOURS * 60;
        const code = await issueResetCode(db, user.id, new Date(), minutes);
        console.log(
          `Give this reset code to ${user.email}. It works once, within ${CODE_HOURS} hours:\n${code}`,
        );
      }),
    );
}
