import {readFile, readdir} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

import subsetFont from 'subset-font';

const ROOT = join(import.meta.dirname, '..');
const folderOf = (name) =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const ICONS = folderOf('@react-native-vector-icons/material-design-icons');
const GLYPH_MAP = join(ICONS, 'glyphmaps/MaterialDesignIcons.json');
const FONT = join(ICONS, 'fonts/MaterialDesignIcons.ttf');

// Where an icon can be named. A name must stand whole between quotes.
const FOLDERS = [
  ...['components', 'data', 'logic', 'navigation', 'pages'].map((name) =>
    join(ROOT, name),
  ),
  join(folderOf('react-native-paper'), 'lib/module/components'),
];
const QUOTED_WORD = /(?<=['"])[a-z][a-z\d-]*(?=['"])/g;

async function quotedWords(folder) {
  const names = await readdir(folder, {recursive: true});
  const sources = await Promise.all(
    names
      .filter((name) => /\.jsx?$/.test(name))
      .map((name) => readFile(join(folder, name), 'utf8')),
  );
  return sources.flatMap((source) => source.match(QUOTED_WORD) ?? []);
}

/** Cuts the icon font and its table of names down to the icons in use. */
export default function usedIcons() {
  let glyphs;
  return {
    name: 'used-icons',
    apply: 'build',
    enforce: 'pre',
    async buildStart() {
      const words = new Set(
        (await Promise.all(FOLDERS.map(quotedWords))).flat(),
      );
      const all = JSON.parse(await readFile(GLYPH_MAP, 'utf8'));
      glyphs = Object.entries(all).filter(([name]) => words.has(name));
    },
    load: {
      filter: {id: GLYPH_MAP},
      handler: () => JSON.stringify(Object.fromEntries(glyphs)),
    },
    transform: {
      filter: {id: /web\/page\.css$/},
      async handler(css) {
        const font = await subsetFont(
          await readFile(FONT),
          String.fromCodePoint(...glyphs.map(([, code]) => code)),
          {targetFormat: 'woff2'},
        );
        return css.replace(
          /[^']*MaterialDesignIcons\.ttf/,
          `data:font/woff2;base64,${font.toString('base64')}`,
        );
      },
    },
  };
}
