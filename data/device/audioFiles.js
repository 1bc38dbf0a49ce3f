import * as files from '@dr.pogodin/react-native-fs';

import {AppError} from '../../logic/AppError';
import {downloadFolder, fetchInto, requireSpace} from './phone/downloads';

// A chapter grows in `<name>.part` and becomes `<name>` once it is whole.
// Android can't resume a transfer, so each piece is a transfer of its own.

const folder = downloadFolder('audio');
const partialOf = (name) => `${name}.part`;

/** The names of the whole files and of the partial ones. */
export const listAudioFiles = folder.list;

export const removeAudioFile = folder.remove;

/** How many bytes of the file are here so far. */
export async function receivedBytes(name) {
  const path = folder.pathOf(partialOf(name));
  return (await files.exists(path)) ? Number((await files.stat(path)).size) : 0;
}

/** Fetches the range that `request` asks for, and adds it to the file. */
export async function receivePiece(name, {request, bytesLeft}, signal) {
  const scratch = `${name}.${Date.now()}.piece`;
  await folder.make();
  await requireSpace(bytesLeft);
  try {
    const path = folder.pathOf(scratch);
    const {statusCode} = await fetchInto(path, {...request, signal});
    if (statusCode !== 206) {
      throw new AppError('download_failed');
    }
    const piece = await files.readFile(path, 'base64');
    if (!signal.aborted) {
      await files.appendFile(folder.pathOf(partialOf(name)), piece, 'base64');
    }
  } catch (error) {
    // A disk that filled up meanwhile shows only as a failed transfer.
    await requireSpace(bytesLeft);
    throw error;
  } finally {
    await folder.remove(scratch);
  }
}

export const completeAudioFile = (name, sha256) =>
  folder.keepChecked(partialOf(name), name, sha256);

/** A source for the player, or null if the file is gone. */
export async function storedSource(name) {
  const path = folder.pathOf(name);
  return (await files.exists(path)) ? {uri: `file://${path}`} : null;
}

export const remoteSource = async ({url, headers}) => ({uri: url, headers});
