import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

/** The default export of every `server/<topic>/<fileName>`, in name order. */
export function loadFromTopics(fileName) {
  const files = readdirSync(import.meta.dirname)
    .sort()
    .map((topic) => join(import.meta.dirname, topic, fileName))
    .filter(existsSync);
  return Promise.all(
    files.map(async (file) => (await import(pathToFileURL(file))).default),
  );
}
