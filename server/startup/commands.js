import {withTrialBilling} from '../billing/billingMode.js';
import {OperatorError} from '../errors.js';
import {startContentBuild} from './contentBuild.js';

export default function startupCommands(program, {readSettings}) {
  program
    .command('start', {isDefault: true})
    .description(
      'build what is missing, then serve the API and the browser app',
    )
    .option('--trial', 'give subscriptions without payment on this machine')
    .allowExcessArguments()
    .action(async ({trial}, {args: [stray]}) => {
      // As the default command, this one also receives mistyped ones.
      if (stray) {
        throw new OperatorError(`Unknown command "${stray}". Try --help.`);
      }
      const settings = await readSettings();
      const {start} = await import('./start.js');
      await start(trial ? withTrialBilling(settings) : settings);
    });

  program
    .command('build')
    .description('build the content that is missing or out of date')
    .argument('[only...]', 'topics or steps, such as bibles or bibles/kjv')
    .action(async (only) => {
      const build = startContentBuild(await readSettings(), only);
      const {failed} = await build.finished;
      process.exitCode = failed.length > 0 ? 1 : 0;
    });
}
