import {AppError} from '../../logic/AppError';
import {sha256Of} from './browser/checksum';

// Files are entries of a cache. A partial one is an entry for each piece,
// `<name>.part?<start>`, since an entry can't grow.

const PIECE_TIMEOUT_MS = 60_000;
const ALL_PIECES = {ignoreSearch: true};

const addressOf = (name) => `/downloaded-audio/${name}`;
const partialOf = (name) => addressOf(`${name}.part`);

async function openCache() {
  try {
    return await caches.open('audio');
  } catch {
    throw new AppError('storage_unavailable');
  }
}

async function store(address, blob) {
  const cache = await openCache();
  try {
    await cache.put(address, new Response(blob));
  } catch (error) {
    const isFull = error.name === 'QuotaExceededError';
    throw new AppError(isFull ? 'low_storage' : 'storage_failed');
  }
}

async function fetchBlob({url, headers}, wantedStatus, signal) {
  const interrupted = () => {
    throw new AppError('offline');
  };
  const response = await fetch(url, {headers, signal}).catch(interrupted);
  if (response.status !== wantedStatus) {
    throw new AppError('download_failed');
  }
  return response.blob().catch(interrupted);
}

async function piecesOf(name) {
  const cache = await openCache();
  const startOf = ({url}) => Number(url.split('?')[1]);
  const keys = await cache.keys(partialOf(name), ALL_PIECES);
  return Promise.all(
    [...keys]
      .sort((a, b) => startOf(a) - startOf(b))
      .map(async (key) => (await cache.match(key)).blob()),
  );
}

export async function listAudioFiles() {
  const entries = await (await openCache()).keys();
  const names = entries.map(({url}) => new URL(url).pathname.split('/').pop());
  return [...new Set(names)];
}

export const removeAudioFile = async (name) =>
  (await openCache()).delete(addressOf(name), ALL_PIECES);

export const receivedBytes = async (name) =>
  new Blob(await piecesOf(name)).size;

export async function receivePiece(name, {request, start}, signal) {
  const timeout = AbortSignal.timeout(PIECE_TIMEOUT_MS);
  const piece = await fetchBlob(
    request,
    206,
    AbortSignal.any([signal, timeout]),
  );
  await store(`${partialOf(name)}?${start}`, piece);
}

export async function completeAudioFile(name, sha256) {
  const pieces = await piecesOf(name);
  const whole = new Blob(pieces, {type: pieces[0]?.type});
  if ((await sha256Of(await whole.arrayBuffer())) !== sha256) {
    throw new AppError('download_damaged');
  }
  await store(addressOf(name), whole);
  // Asks the browser not to evict the files; some answer only after a prompt.
  navigator.storage.persist();
}

export async function storedSource(name) {
  const entry = await (await openCache()).match(addressOf(name));
  return entry ? entry.blob() : null;
}

/** An audio element can't send the session's header, so it gets a blob. */
export const remoteSource = (request, signal) =>
  fetchBlob(request, 200, signal);
