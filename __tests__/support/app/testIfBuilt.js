import {execFileSync} from 'node:child_process';
import {pathToFileURL} from 'node:url';

/** `test`, skipped by the rule of builtContent.js, which only Node can load. */
export function testIfBuilt(...files) {
  const rule = pathToFileURL(require.resolve('../builtContent.js'));
  const script = `import('${rule}').then(({needsContent}) =>
    console.log(Boolean(needsContent(...process.argv.slice(1)).skip)))`;
  const answer = execFileSync(process.execPath, ['-e', script, ...files]);
  return answer.includes('true') ? test.skip : test;
}
