// react-native-fs, as far as the app uses it, on a real folder and real HTTP.
import {createHash, randomUUID} from 'node:crypto';
import {createWriteStream, existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';

import axios from 'axios';

export const DocumentDirectoryPath = join(tmpdir(), `phone-${randomUUID()}`);
export const CachesDirectoryPath = join(DocumentDirectoryPath, 'caches');

/** Tests change this to fill the disk. */
export const disk = {freeSpace: 1e12};

export const removeFiles = () =>
  fs.rm(DocumentDirectoryPath, {recursive: true, force: true});

export const getFSInfo = async () => ({...disk});
export const exists = async (path) => existsSync(path);
export const readdir = (path) => fs.readdir(path);
export const unlink = (path) => fs.rm(path, {recursive: true});
export const {appendFile, readFile, stat, writeFile} = fs;

/** The folders that iOS leaves out of its backups. */
export const notBackedUp = new Set();

export async function mkdir(path, {NSURLIsExcludedFromBackupKey} = {}) {
  await fs.mkdir(path, {recursive: true});
  if (NSURLIsExcludedFromBackupKey) {
    notBackedUp.add(path);
  }
}

export async function pathForGroup() {
  await mkdir(DocumentDirectoryPath);
  return DocumentDirectoryPath;
}

export async function moveFile(from, to) {
  if (existsSync(to)) {
    throw new Error('iOS refuses to move a file onto another.');
  }
  await fs.rename(from, to);
}

export const hash = async (path, algorithm) =>
  createHash(algorithm)
    .update(await fs.readFile(path))
    .digest('hex');

const jobs = [];

async function transfer({fromUrl, toFile, headers, progress}, signal) {
  const {data, status} = await axios.get(fromUrl, {
    headers,
    responseType: 'stream',
    signal,
    validateStatus: null,
  });
  let bytesWritten = 0;
  if (status < 300) {
    data.on('data', ({length}) => {
      bytesWritten += length;
      progress?.({bytesWritten});
    });
    await pipeline(data, createWriteStream(toFile));
  } else {
    data.resume();
  }
  return {statusCode: status, bytesWritten};
}

export function downloadFile(options) {
  const abort = new AbortController();
  const jobId = jobs.push(abort) - 1;
  return {jobId, promise: transfer(options, abort.signal)};
}

export const stopDownload = (jobId) => jobs[jobId].abort();
