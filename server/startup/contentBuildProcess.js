import {buildContent} from '../../content/build.js';
import {discardDamagedBibles} from '../bibles/discardDamaged.js';

// The parent's end, however it comes, is ours too.
process.on('disconnect', () => process.exit(1));
// Ctrl-C reaches both processes; the parent decides when to stop.
process.on('SIGINT', () => {});
if (!process.connected) {
  process.exit(1);
}
process.channel.unref();

const job = JSON.parse(process.argv[2]);
try {
  await discardDamagedBibles(job.contentDir);
  let hasSteps = false;
  await buildContent({
    ...job,
    onProgress(event) {
      hasSteps = true;
      // It fails only when the parent has just ended, which ends us too.
      process.send(event, () => {});
    },
  });
  if (!hasSteps) {
    console.error(`No topic or step is named ${job.only}.`);
    process.exitCode = 1;
  }
} catch (error) {
  console.error(error.syscall ? error.message : error);
  process.exitCode = 1;
}
