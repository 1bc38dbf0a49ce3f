import {scryptSync} from 'node:crypto';
import {constants, getPriority, setPriority} from 'node:os';

import {answerJobs} from '../threads.js';

// A hash takes a core for a third of a second, and reading must not wait for it.
// Only Linux gives a thread a priority of its own.
if (process.platform === 'linux') {
  setPriority(
    Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
  );
}

answerJobs((request) => scryptSync(...request));
