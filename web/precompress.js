import {readFile, readdir, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

const COMPRESSIBLE = /\.(css|html|js|svg|ttf|wasm)$/;

// The top quality takes ten times as long, which only the scripts repay.
const brotli = (bytes, name) =>
  promisify(brotliCompress)(bytes, {
    params: {[constants.BROTLI_PARAM_QUALITY]: name.endsWith('.js') ? 11 : 9},
  });

/** Writes the .br and .gz files that the server sends in place of each file. */
export default function precompress() {
  let folder;
  return {
    name: 'precompress',
    apply: 'build',
    configResolved({build, root}) {
      folder = resolve(root, build.outDir);
    },
    closeBundle: {
      order: 'post',
      sequential: true,
      async handler() {
        const names = await readdir(folder, {recursive: true});
        await Promise.all(
          names
            .filter((name) => COMPRESSIBLE.test(name))
            .map(async (name) => {
              const path = join(folder, name);
              const bytes = await readFile(path);
              await writeFile(`${path}.br`, await brotli(bytes, name));
              await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
            }),
        );
      },
    },
  };
}
