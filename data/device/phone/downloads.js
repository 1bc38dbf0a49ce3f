import * as files from '@dr.pogodin/react-native-fs';

import {AppError} from '../../../logic/AppError';
import {localFolder} from './localFolder';

export function downloadFolder(folderName) {
  const {path, make} = localFolder(folderName);
  const pathOf = (name) => `${path}/${name}`;

  async function remove(name) {
    if (await files.exists(pathOf(name))) {
      await files.unlink(pathOf(name));
    }
  }

  return {
    path,
    pathOf,
    make,
    remove,

    async list() {
      await make();
      return files.readdir(path);
    },

    /** Gives a partial file its real name, if it has the right hash. */
    async keepChecked(partial, name, sha256) {
      if ((await files.hash(pathOf(partial), 'sha256')) !== sha256) {
        throw new AppError('download_damaged');
      }
      await remove(name);
      await files.moveFile(pathOf(partial), pathOf(name));
    },
  };
}

export async function requireSpace(sizeBytes) {
  const {freeSpace} = await files.getFSInfo();
  if (freeSpace < sizeBytes) {
    throw new AppError('low_storage');
  }
}

/** Resolves `{statusCode}`, for a refusal too. */
export const fetchInto = (toFile, {url, headers, signal, onBytes}) =>
  new Promise((resolve, reject) => {
    const interrupted = () => reject(new AppError('offline'));
    if (signal.aborted) {
      interrupted();
      return;
    }
    const {jobId, promise} = files.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      progressInterval: 200,
      progress: ({bytesWritten}) => onBytes?.(bytesWritten),
      // On iOS the promise never settles after an error that could be resumed.
      resumable: interrupted,
    });
    signal.addEventListener('abort', () => files.stopDownload(jobId));
    promise.then(resolve, interrupted);
  });
