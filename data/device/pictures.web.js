const CACHE_NAME = 'pictures';

const addresses = new Map();

async function storedPicture(url) {
  const cache = await caches.open(CACHE_NAME);
  if (!(await cache.match(url))) {
    await cache.add(url);
  }
  return cache.match(url);
}

/** Stores these pictures for use offline, and drops all others. */
export async function keepPictures(urls) {
  const cache = await caches.open(CACHE_NAME);
  const kept = (await cache.keys()).map(({url}) => url);
  await Promise.all([
    ...kept
      .filter((url) => !urls.includes(url))
      .map((url) => cache.delete(url)),
    ...urls.filter((url) => !kept.includes(url)).map((url) => cache.add(url)),
  ]);
}

/** What to give expo-image for a picture: its stored copy, if it can have one. */
export async function pictureAddress(url) {
  try {
    if (!addresses.has(url)) {
      const response = await storedPicture(url);
      addresses.set(url, URL.createObjectURL(await response.blob()));
    }
    return addresses.get(url);
  } catch {
    // A page without HTTPS has no Cache Storage.
    return url;
  }
}
