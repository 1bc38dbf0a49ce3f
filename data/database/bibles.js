import {openBibleFile, removeBibleFile} from '../device/bibleFiles';

const handles = new Map();

/** The hash is in the name, so an update never touches the file in use. */
export const bibleFileName = ({id, sha256}) =>
  `${id}-${sha256.slice(0, 16)}.bible`;

export function storedBible(download) {
  const name = bibleFileName(download);
  if (!handles.has(name)) {
    const opening = openBibleFile(name);
    opening.catch(() => handles.delete(name));
    handles.set(name, opening);
  }
  return handles.get(name);
}

export async function discardBibleFile(name) {
  const opening = handles.get(name);
  handles.delete(name);
  await opening?.then((handle) => handle.close()).catch(() => {});
  await removeBibleFile(name);
}
