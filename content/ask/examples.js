import {readFileSync} from 'node:fs';

const COLUMNS = ['en', 'es', 'pt', 'tl', 'ko', 'zh-Hans'];

/**
 * A file of rows that say one thing in each language, as `{label, locale,
 * text}`. A line `[label]` names the rows under it, and `#` starts a comment.
 */
export function readExamples(url) {
  let label = null;
  return readFileSync(url, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .flatMap((line) => {
      if (line.startsWith('[')) {
        label = line.slice(1, -1);
        return [];
      }
      const texts = line.split(' | ');
      if (texts.length !== COLUMNS.length) {
        throw new Error(`A row lacks a language: ${line}`);
      }
      return texts.map((text, at) => ({label, locale: COLUMNS[at], text}));
    });
}

/** Ways to bring the contested question or guide that is the `label`, or neither. */
export const loadExamples = () =>
  ['contested', 'ordinary', 'troubles', 'guides'].flatMap((name) =>
    readExamples(new URL(`./examples/${name}.txt`, import.meta.url)),
  );
