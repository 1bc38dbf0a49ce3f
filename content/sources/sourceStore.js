import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import pLimit from 'p-limit';
import {downloadFile, downloadPackage, UnreachableError} from './download.js';
import {sha256} from './pins.js';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

const FILES_AT_ONCE = 8;
const FIRST_ANSWER_TIMEOUT_MS = 5000;
const LATER_ANSWER_TIMEOUT_MS = 60_000;

const storedPath = (root, pin, file) =>
  path.join(root, pin.repo ?? `npm/${pin.npm}`, `${file}.gz`);

const holds = (location, hash) =>
  readFile(location)
    .then(gunzip)
    .then(
      (bytes) => sha256(bytes) === hash,
      () => false,
    );

async function writeWhole(location, bytes) {
  const partial = `${location}.${randomUUID()}.partial`;
  await mkdir(path.dirname(location), {recursive: true});
  try {
    await writeFile(partial, bytes);
    await rename(partial, location);
  } finally {
    await rm(partial, {force: true});
  }
}

/**
 * Requests to one host wait for the first, which has a short timeout, so a
 * missing network costs seconds once. Later ones get a second try.
 */
function hostGate(firstTimeoutMs) {
  let outage;
  return async (request) => {
    if (!outage) {
      const first = request(firstTimeoutMs);
      outage = first.then(
        () => null,
        (error) => (error instanceof UnreachableError ? error : null),
      );
      return first;
    }
    const error = await outage;
    if (error) {
      throw error;
    }
    const attempt = () => request(LATER_ANSWER_TIMEOUT_MS);
    return attempt().catch(attempt);
  };
}

/**
 * Gives `locate(pin)` → `{path: gzipped file on disk}`, taking each file from
 * the cache, the mirror or its pinned address, whichever has the right hash.
 */
export function createSourceStore({
  cacheDir,
  mirrorDir,
  githubUrl = 'https://raw.githubusercontent.com',
  firstAnswerTimeoutMs = FIRST_ANSWER_TIMEOUT_MS,
  env = process.env,
}) {
  const github = hostGate(firstAnswerTimeoutMs);
  const registry = hostGate(firstAnswerTimeoutMs);

  function downloaderFor(pin) {
    if (pin.repo) {
      return (file) => {
        const address = file.split('/').map(encodeURIComponent).join('/');
        const url = `${githubUrl}/${pin.repo}/${pin.commit}/${address}`;
        return github((timeoutMs) => downloadFile(url, timeoutMs));
      };
    }
    let unpacked;
    return async (file) => {
      unpacked ??= registry((answerTimeoutMs) =>
        downloadPackage(pin, {env, answerTimeoutMs}),
      );
      return (await unpacked).get(file);
    };
  }

  const placesOf = (pin, file) =>
    [cacheDir, mirrorDir]
      .filter(Boolean)
      .map((root) => storedPath(root, pin, file));

  async function findStored(pin, file) {
    for (const location of placesOf(pin, file)) {
      if (await holds(location, pin.files[file])) {
        return location;
      }
    }
    return null;
  }

  async function store(pin, file, bytes) {
    if (!bytes || sha256(bytes) !== pin.files[file]) {
      throw new Error(
        `the download of ${file} does not have its pinned SHA-256`,
      );
    }
    const location = storedPath(cacheDir, pin, file);
    await writeWhole(location, await gzip(bytes));
    return location;
  }

  /** A stored copy that was passed over is the likelier thing to mend. */
  function explain(error, pin, file) {
    const wrongCopy = placesOf(pin, file).find(existsSync);
    const message = `${wrongCopy} does not have its pinned SHA-256, and ${error.message}`;
    return wrongCopy
      ? Object.assign(new Error(message), {code: error.code})
      : error;
  }

  return async function locate(pin) {
    const download = downloaderFor(pin);
    const locations = {};
    const files = Object.keys(pin.files);
    const stored = await pLimit(FILES_AT_ONCE).map(files, (file) =>
      findStored(pin, file),
    );
    files.forEach((file, index) => (locations[file] = stored[index]));

    let failure;
    await pLimit(FILES_AT_ONCE).map(
      files.filter((file) => !locations[file]),
      async (file) => {
        try {
          if (!failure) {
            locations[file] = await store(pin, file, await download(file));
          }
        } catch (error) {
          failure ??= explain(error, pin, file);
        }
      },
    );
    if (failure) {
      throw failure;
    }
    return locations;
  };
}
