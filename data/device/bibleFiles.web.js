import axios from 'axios';

import {AppError} from '../../logic/AppError';
import {sha256Of} from './browser/checksum';
import {callWorker, startWorker} from './browser/storageWorker';
import {openDatabase} from './sqlite';

const BIBLE_FILE = /\.bible$/;

export const listBibleFiles = async () =>
  (await callWorker('list')).filter((name) => BIBLE_FILE.test(name));

export const openBibleFile = async (name) => ({
  ...(await openDatabase(name, {readOnly: true})),
  name,
});

export const removeBibleFile = (name) => callWorker('remove', name);

async function fetchBytes({url, sizeBytes, signal, onProgress}) {
  try {
    const {data} = await axios.get(url, {
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: ({loaded}) => onProgress(loaded / sizeBytes),
    });
    return data;
  } catch (error) {
    throw new AppError(error.response ? 'download_failed' : 'offline');
  }
}

export async function downloadBibleFile(name, download) {
  await startWorker();
  // Asks the browser not to evict the files; some answer only after a prompt.
  navigator.storage.persist();
  const bytes = await fetchBytes(download);
  if ((await sha256Of(bytes)) !== download.sha256) {
    throw new AppError('download_damaged');
  }
  await callWorker('store', name, bytes);
}
