import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';

/** A located source as a builder sees it; `paths` keep the pin's order. */
export function openSource({pin, locations}) {
  const bytes = (file) => {
    if (!Object.hasOwn(locations, file)) {
      throw new Error(`${file} is not pinned in "${pin.title}"`);
    }
    return gunzipSync(readFileSync(locations[file]));
  };
  const text = (file) => new TextDecoder().decode(bytes(file));
  const json = (file) => JSON.parse(text(file));
  return {pin, paths: Object.keys(pin.files), bytes, text, json};
}
