import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {SaxesParser} from 'saxes';

export const inProject = (file) => path.join(__dirname, '../..', file);
export const hasFile = (file) => existsSync(inProject(file));
export const readText = (file) => readFileSync(inProject(file), 'utf8');
export const filesUnder = (folder) =>
  readdirSync(inProject(folder), {recursive: true});

/** Every element as `{tag, ...attributes}`. Throws on malformed XML. */
export function readElements(file) {
  const elements = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({name, attributes}) =>
    elements.push({tag: name, ...attributes}),
  );
  parser.write(readText(file)).close();
  return elements;
}
