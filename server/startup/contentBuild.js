import {fork} from 'node:child_process';

import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {OperatorError} from '../errors.js';

const BUILD_PROCESS = new URL('./contentBuildProcess.js', import.meta.url);

function progressLine({step, status, reason, done, total}) {
  const count = `[${done}/${total}]`;
  if (status === 'missing') {
    return `${count} Missing ${step}: ${reason}`;
  }
  if (reason) {
    return `${count} ${step} is ${reason}`;
  }
  return {
    building: `${count} Building ${step}`,
    built: `${count} Built ${step}`,
  }[status];
}

/**
 * Builds content in a process of its own, whose memory is all given back, and
 * prints progress. `finished` resolves the ids of the steps that are missing;
 * `biblesSettled` resolves once each Bible is built or known to be missing.
 */
export function startContentBuild({CONTENT_DIR, SOURCES_MIRROR}, only = []) {
  const job = {
    contentDir: CONTENT_DIR,
    mirrorDir: SOURCES_MIRROR,
    only: only.length > 0 ? only : undefined,
  };
  const child = fork(BUILD_PROCESS, [JSON.stringify(job)], {execArgv: []});
  const missing = [];

  child.on('message', (progress) => {
    const line = progressLine(progress);
    if (line) {
      console.log(line);
    }
    if (progress.status === 'missing') {
      missing.push(progress.step);
    }
  });

  const finished = new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (status, signal) => {
      if (status !== 0) {
        const how = signal ?? `status ${status}`;
        const message = `The content build in ${CONTENT_DIR} stopped (${how}).`;
        reject(new OperatorError(message));
        return;
      }
      if (missing.length > 0) {
        console.log(
          `Missing: ${missing.join(', ')}. All else works, and the next start tries again.`,
        );
      }
      resolve(missing);
    });
  });

  const waiting = new Set(TRANSLATION_IDS.map((id) => `bibles/${id}`));
  const biblesSettled = new Promise((resolve) => {
    child.on('message', ({step, status}) => {
      if (status !== 'building' && waiting.delete(step) && waiting.size === 0) {
        resolve();
      }
    });
  });

  return {finished, biblesSettled};
}
