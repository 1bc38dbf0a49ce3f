import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';
import {memoize} from '../memoize.js';
import {readPin, sha256} from '../sources/pins.js';
import {createSourceStore} from '../sources/sourceStore.js';
import {recipeHash} from './fingerprint.js';
import {
  clearAbandonedStaging,
  readIntactStamp,
  replaceOutputs,
} from './outputs.js';

// A worker holds a few hundred megabytes, so memory bounds a large machine.
const MAX_WORKERS = 6;
const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

const isFullDisk = (error) => FULL_DISK_CODES.includes(error.code);

/** A source or step that can't be had, which a build is meant to outlive. */
class UnavailableError extends Error {}

async function runInWorker(workerData) {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData,
    execArgv: [],
  });
  try {
    const [failure] = await Promise.race([
      once(worker, 'message'),
      once(worker, 'exit').then(() => [{message: 'the builder stopped early'}]),
    ]);
    if (failure) {
      throw Object.assign(new Error(failure.message), failure);
    }
  } finally {
    await worker.terminate();
  }
}

/** The sources that can be had, and a reason for each that is done without. */
async function gatherSources(step, locate) {
  const {sources = [], fallbackSources, optionalSources = []} = step;
  const locateAll = (ids) =>
    Promise.all(ids.map(async (id) => [id, await locate(id)]));
  const gaps = [];
  const required = await locateAll(sources).catch((error) => {
    if (!fallbackSources || isFullDisk(error)) {
      throw error;
    }
    gaps.push(`built from a fallback, because ${error.message}`);
    return locateAll(fallbackSources);
  });
  const absentByReason = new Map();
  const optional = await Promise.all(
    optionalSources.map((id) =>
      locateAll([id]).catch((error) => {
        if (isFullDisk(error)) {
          throw error;
        }
        const {message} = error.cause ?? error;
        absentByReason.set(message, [
          ...(absentByReason.get(message) ?? []),
          id,
        ]);
        return [];
      }),
    ),
  );
  for (const [reason, ids] of absentByReason) {
    gaps.push(`built in part, without ${ids.sort().join(', ')}: ${reason}`);
  }
  return {located: Object.fromEntries([...required, ...optional.flat()]), gaps};
}

/** Runs steps, which must include all they depend on; see content/build.js. */
export async function runSteps(
  steps,
  {contentDir, onProgress = () => {}, loadPin = readPin, ...sourceSettings},
) {
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  const inFreeWorker = pLimit(Math.min(availableParallelism(), MAX_WORKERS));
  const locateFiles = createSourceStore({
    cacheDir: path.join(contentDir, 'sources'),
    ...sourceSettings,
  });
  const pinFor = memoize(loadPin);
  const locate = memoize(async (id) => {
    const pin = pinFor(id);
    const locations = await locateFiles(pin).catch((error) => {
      throw isFullDisk(error)
        ? error
        : new UnavailableError(`source ${id} can't be had: ${error.message}`, {
            cause: error,
          });
    });
    return {pin, locations};
  });
  const missing = [];
  let done = 0;
  const report = (step, status, reason) =>
    onProgress({step: step.id, status, reason, done, total: steps.length});

  async function builtDependencies({needs = [], optionalNeeds = []}) {
    const built = {};
    for (const id of [...needs, ...optionalNeeds]) {
      const stamp = stepsById.has(id) && (await stampAfter(id));
      if (stamp) {
        built[id] = stamp.outputHash;
      } else if (needs.includes(id)) {
        throw new UnavailableError(`it needs ${id}, which is missing`);
      }
    }
    return built;
  }

  async function bringUpToDate(step) {
    const built = await builtDependencies(step);
    const recipe = recipeHash(step);
    const fingerprintWith = (ids) =>
      sha256(JSON.stringify([recipe, built, ids.map(pinFor)]));
    const stampIfCurrent = async (fingerprint) => {
      const stamp = await readIntactStamp(contentDir, step.id);
      return stamp?.fingerprint === fingerprint ? stamp : null;
    };

    const wanted = [...(step.sources ?? []), ...(step.optionalSources ?? [])];
    const complete = await stampIfCurrent(fingerprintWith(wanted));
    if (complete) {
      return {status: 'current', gaps: [], stamp: complete};
    }
    const {located, gaps} = await gatherSources(step, locate);
    const fingerprint = fingerprintWith(Object.keys(located));
    const build = (outDir) =>
      runInWorker({
        builder: String(step.builder),
        options: step.options,
        built: Object.keys(built),
        located,
        contentDir,
        outDir,
      });
    return inFreeWorker(async () => {
      // Asked this late, another build's work is not done twice.
      const current = await stampIfCurrent(fingerprint);
      if (current) {
        return {status: 'current', gaps, stamp: current};
      }
      report(step, 'building');
      const stamp = await replaceOutputs(
        {contentDir, step, fingerprint},
        build,
      );
      return {status: 'built', gaps, stamp};
    });
  }

  const stampAfter = memoize(async (id) => {
    const step = stepsById.get(id);
    const {status, gaps, stamp} = await bringUpToDate(step).catch(
      async (error) => ({
        status: error instanceof UnavailableError ? 'missing' : 'failed',
        gaps: [
          isFullDisk(error)
            ? `the disk that holds ${contentDir} is full`
            : error.message,
        ],
        // Files from an earlier build still serve the steps that depend on them.
        stamp: await readIntactStamp(contentDir, id),
      }),
    );
    const reason = gaps.join('; ') || undefined;
    if (reason) {
      missing.push({
        step: id,
        reason,
        usable: ['built', 'current'].includes(status),
      });
    }
    done += 1;
    report(step, status, reason);
    return stamp;
  });

  await clearAbandonedStaging(contentDir);
  await Promise.all(steps.map(({id}) => stampAfter(id)));
  return {missing};
}
