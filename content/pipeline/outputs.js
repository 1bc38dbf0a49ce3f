import fs from 'node:fs/promises';
import path from 'node:path';
import {sha256} from '../sources/pins.js';
import {filesUnder} from './fingerprint.js';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

const stampPath = (stepId) => path.join('stamps', `${stepId}.json`);
const stagingRoot = (contentDir) => path.join(contentDir, 'staging');

const readStamp = (contentDir, stepId) =>
  fs
    .readFile(path.join(contentDir, stampPath(stepId)), 'utf8')
    .then(JSON.parse)
    .catch(() => null);

/** `{fingerprint, outputHash, sizes}` if the step's files are all in place. */
export async function readIntactStamp(contentDir, stepId) {
  const stamp = await readStamp(contentDir, stepId);
  if (!stamp) {
    return null;
  }
  const inPlace = await Promise.all(
    Object.entries(stamp.sizes).map(([file, size]) =>
      fs.stat(path.join(contentDir, file)).then(
        (found) => found.size === size,
        () => false,
      ),
    ),
  );
  return inPlace.every(Boolean) ? stamp : null;
}

/** Removes what a killed build left, sparing a build that still runs. */
export async function clearAbandonedStaging(contentDir) {
  const root = stagingRoot(contentDir);
  for (const name of await fs.readdir(root).catch(() => [])) {
    const folder = path.join(root, name);
    const found = await fs.stat(folder).catch(() => null);
    if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) {
      await fs.rm(folder, {recursive: true, force: true});
    }
  }
}

async function moveInto(contentDir, outDir, file) {
  const target = path.join(contentDir, file);
  await fs.mkdir(path.dirname(target), {recursive: true});
  await fs.rename(path.join(outDir, file), target);
}

async function describeOutputs(outDir) {
  const sizes = {};
  const hashes = [];
  for (const location of filesUnder(outDir)) {
    const bytes = await fs.readFile(location);
    const file = path.relative(outDir, location);
    sizes[file] = bytes.length;
    hashes.push(file, sha256(bytes));
  }
  return {sizes, outputHash: sha256(hashes.join('\n'))};
}

/**
 * Runs `write(outDir)` in a private folder, then renames each file into place.
 * The stamp goes last, so a swap that is cut short is done again.
 */
export async function replaceOutputs({contentDir, step, fingerprint}, write) {
  await fs.mkdir(stagingRoot(contentDir), {recursive: true});
  const outDir = await fs.mkdtemp(path.join(stagingRoot(contentDir), 'step-'));
  try {
    await fs.mkdir(path.join(outDir, step.topic));
    await write(outDir);
    const stamp = {fingerprint, ...(await describeOutputs(outDir))};
    const stampFile = stampPath(step.id);
    await fs.mkdir(path.dirname(path.join(outDir, stampFile)), {
      recursive: true,
    });
    await fs.writeFile(path.join(outDir, stampFile), JSON.stringify(stamp));

    const previous = await readStamp(contentDir, step.id);
    const obsolete = Object.keys(previous?.sizes ?? {}).filter(
      (file) => !Object.hasOwn(stamp.sizes, file),
    );
    for (const file of [stampFile, ...obsolete]) {
      await fs.rm(path.join(contentDir, file), {force: true});
    }
    for (const file of [...Object.keys(stamp.sizes), stampFile]) {
      await moveInto(contentDir, outDir, file);
    }
    return stamp;
  } finally {
    await fs.rm(outDir, {recursive: true, force: true});
  }
}
