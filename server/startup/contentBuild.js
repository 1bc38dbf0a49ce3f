import {fork} from 'node:child_process';
import {existsSync, mkdirSync} from 'node:fs';

import {TRANSLATION_IDS} from '../../logic/bible/translations.js';
import {OperatorError} from '../errors.js';

const BUILD_PROCESS = new URL('./contentBuildProcess.js', import.meta.url);

function progressLine({step, status, reason, done, total}) {
  const count = `[${done}/${total}]`;
  if (status === 'missing') {
    return `${count} Missing ${step}: ${reason}`;
  }
  if (status === 'failed') {
    return `${count} Failed to build ${step}: ${reason}`;
  }
  if (reason) {
    return `${count} ${step} is ${reason}`;
  }
  return {
    building: `${count} Building ${step}`,
    built: `${count} Built ${step}`,
  }[status];
}

function checkFolders({CONTENT_DIR, SOURCES_MIRROR}) {
  try {
    mkdirSync(CONTENT_DIR, {recursive: true});
  } catch ({message}) {
    throw new OperatorError(
      `Setting CONTENT_DIR: must be a folder, or a place where one can be made (${message}).`,
    );
  }
  if (SOURCES_MIRROR && !existsSync(SOURCES_MIRROR)) {
    console.log(
      `Setting SOURCES_MIRROR: there is no ${SOURCES_MIRROR}, so sources come from the network.`,
    );
  }
}

function printSummary({missing, failed}) {
  if (missing.length > 0) {
    console.log(
      `Missing: ${missing.join(', ')}. Only their features are lost, and the next start tries again.`,
    );
  }
  if (failed.length > 0) {
    console.error(
      `Failed to build: ${failed.join(', ')}. What was built before is kept. Mend the cause given above, and start again.`,
    );
  }
}

/**
 * Builds content in a process of its own, whose memory is all given back, and
 * prints progress. `finished` resolves the step ids `{missing, failed}`;
 * `biblesSettled` resolves once each Bible is built or known to be missing.
 */
export function startContentBuild(settings, only = []) {
  checkFolders(settings);
  const {CONTENT_DIR, SOURCES_MIRROR} = settings;
  const job = {
    contentDir: CONTENT_DIR,
    mirrorDir: SOURCES_MIRROR,
    only: only.length > 0 ? only : undefined,
  };
  const child = fork(BUILD_PROCESS, [JSON.stringify(job)], {execArgv: []});
  const unbuilt = {missing: [], failed: []};

  child.on('message', (progress) => {
    const line = progressLine(progress);
    if (line) {
      console.log(line);
    }
    unbuilt[progress.status]?.push(progress.step);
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
      printSummary(unbuilt);
      resolve(unbuilt);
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
