import {AppError} from '../../logic/AppError';
import {downloadFolder, fetchInto, requireSpace} from './phone/downloads';
import {openDatabase} from './sqlite';

const folder = downloadFolder('bibles');

export const listBibleFiles = folder.list;

export const openBibleFile = (name) =>
  openDatabase(name, {folder, readOnly: true});

export const removeBibleFile = folder.remove;

/** Stores the whole, checked file under `name`, or stores nothing. */
export async function downloadBibleFile(name, download) {
  const {url, sizeBytes, sha256, signal, onProgress} = download;
  const partial = `${name}.${Date.now()}.part`;
  await folder.make();
  await requireSpace(sizeBytes);
  try {
    const {statusCode} = await fetchInto(folder.pathOf(partial), {
      url,
      signal,
      // Both platforms unpack gzip, and count the unpacked bytes.
      headers: {'Accept-Encoding': 'gzip'},
      onBytes: (count) => onProgress(count / sizeBytes),
    });
    if (statusCode !== 200) {
      throw new AppError('download_failed');
    }
    await folder.keepChecked(partial, name, sha256);
  } catch (error) {
    await removeBibleFile(partial);
    // A disk that filled up meanwhile shows only as a failed transfer.
    await requireSpace(sizeBytes);
    throw error;
  }
}
