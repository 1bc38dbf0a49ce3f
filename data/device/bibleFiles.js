import * as files from '@dr.pogodin/react-native-fs';

import {AppError} from '../../logic/AppError';
import {openDatabase} from './sqlite';

const FOLDER = `${files.DocumentDirectoryPath}/bibles`;
const pathOf = (name) => `${FOLDER}/${name}`;

// Bibles can be downloaded again, so Apple asks to keep them out of backups.
const makeFolder = () =>
  files.mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});

export async function listBibleFiles() {
  await makeFolder();
  return files.readdir(FOLDER);
}

export const openBibleFile = (name) =>
  openDatabase(name, {location: FOLDER, readOnly: true});

export async function removeBibleFile(name) {
  if (await files.exists(pathOf(name))) {
    await files.unlink(pathOf(name));
  }
}

async function requireSpace(sizeBytes) {
  const {freeSpace} = await files.getFSInfo();
  if (freeSpace < sizeBytes) {
    throw new AppError('low_storage');
  }
}

const fetchInto = (toFile, {url, sizeBytes, signal, onProgress}) =>
  new Promise((resolve, reject) => {
    const interrupted = () => reject(new AppError('offline'));
    const {jobId, promise} = files.downloadFile({
      fromUrl: url,
      toFile,
      // Both platforms unpack gzip, and count the unpacked bytes.
      headers: {'Accept-Encoding': 'gzip'},
      cacheable: false,
      progressInterval: 200,
      progress: ({bytesWritten}) => onProgress(bytesWritten / sizeBytes),
      // On iOS the promise never settles after an error that could be resumed.
      resumable: interrupted,
    });
    signal.addEventListener('abort', () => files.stopDownload(jobId));
    promise.then(resolve, interrupted);
  });

/** Stores the whole, checked file under `name`, or stores nothing. */
export async function downloadBibleFile(name, download) {
  const {sizeBytes, sha256, signal} = download;
  const partial = `${name}.${Date.now()}.part`;
  await makeFolder();
  await requireSpace(sizeBytes);
  try {
    if (signal.aborted) {
      return;
    }
    const {statusCode} = await fetchInto(pathOf(partial), download);
    if (statusCode !== 200) {
      throw new AppError('download_failed');
    }
    if ((await files.hash(pathOf(partial), 'sha256')) !== sha256) {
      throw new AppError('download_damaged');
    }
    await removeBibleFile(name);
    await files.moveFile(pathOf(partial), pathOf(name));
  } catch (error) {
    await removeBibleFile(partial);
    // A disk that filled up meanwhile shows only as a failed transfer.
    await requireSpace(sizeBytes);
    throw error;
  }
}
