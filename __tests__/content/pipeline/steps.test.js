import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {runSteps} from '../../../content/pipeline/runSteps.js';
import {sampleStep} from '../../support/sampleSteps.js';
import {
  pinOf,
  startSourceServer,
  temporaryFolder,
} from '../../support/sourceServer.js';

const RUN_STEPS = import.meta.resolve('../../../content/pipeline/runSteps.js');

/** `run(steps)` gives each step's last status, and `reasons` its reason. */
async function emptyBuild(t, settings) {
  const contentDir = await temporaryFolder(t);
  const faultFile = path.join(await temporaryFolder(t), 'fault');
  const inContent = (...parts) => path.join(contentDir, ...parts);
  const reasons = {};
  return {
    contentDir,
    faultFile,
    reasons,
    inContent,
    setFault: (fault) => fs.writeFileSync(faultFile, fault),
    read: (name) => fs.readFileSync(inContent('sample', `${name}.txt`), 'utf8'),
    staged: () => fs.readdirSync(inContent('staging'), {recursive: true}),
    async run(steps) {
      const statuses = {};
      const onProgress = ({step, status, reason}) => {
        statuses[path.basename(step)] = status;
        reasons[path.basename(step)] = reason;
      };
      await runSteps(steps, {contentDir, onProgress, ...settings});
      return statuses;
    },
  };
}

test('a step runs again only when it, its needs or its files change', async (t) => {
  const {run, read, inContent} = await emptyBuild(t);
  const steps = (text) => [
    sampleStep('a', {text}),
    sampleStep('b', {needs: ['sample/a']}),
  ];
  assert.deepEqual(await run(steps('old')), {a: 'built', b: 'built'});
  assert.deepEqual(await run(steps('old')), {a: 'current', b: 'current'});
  assert.deepEqual(await run(steps('new')), {a: 'built', b: 'built'});
  fs.truncateSync(inContent('sample/a.txt'));
  assert.deepEqual(await run(steps('new')), {a: 'built', b: 'current'});
  assert.equal(read('a'), 'new');
});

test('a missing source costs only its feature, until it arrives', async (t) => {
  const host = await startSourceServer(t, {
    '/owner/repo/abc/plain.txt': 'plain',
  });
  const {run, read, reasons} = await emptyBuild(t, {
    githubUrl: host.url,
    loadPin: (id) => pinOf({[`${id}.txt`]: id}),
  });
  const steps = [
    sampleStep('a', {sources: ['real']}),
    sampleStep('b', {needs: ['sample/a']}),
    sampleStep('c', {sources: ['real'], fallbackSources: ['plain']}),
    sampleStep('d', {optionalSources: ['real']}),
  ];
  assert.deepEqual(await run(steps), {
    a: 'missing',
    b: 'missing',
    c: 'built',
    d: 'built',
  });
  assert.match(reasons.a, /^source real can't be had: .* answered 404$/);
  assert.match(reasons.b, /needs sample\/a/);
  assert.match(reasons.c, /^built from a fallback/);
  assert.match(reasons.d, /^built in part/);
  assert.deepEqual(['c', 'd'].map(read), ['plain', 'd']);

  host.bodies['/owner/repo/abc/real.txt'] = 'real';
  await run(steps);
  assert.deepEqual([...'abcd'].map(read), ['real', 'b', 'real', 'real']);
});

test('a full disk is named, keeps the last good file and is got over', async (t) => {
  const build = await emptyBuild(t);
  const {run, read, setFault, faultFile} = build;
  setFault('none');
  await run([sampleStep('a', {text: 'old', faultFile})]);

  const steps = [
    sampleStep('a', {text: 'new', faultFile}),
    sampleStep('b', {needs: ['sample/a']}),
  ];
  setFault('fullDisk');
  assert.deepEqual(await run(steps), {a: 'failed', b: 'built'});
  assert.equal(
    build.reasons.a,
    `the disk that holds ${build.contentDir} is full`,
  );
  assert.equal(read('a'), 'old');
  assert.deepEqual(build.staged(), []);

  setFault('none');
  assert.deepEqual(await run(steps), {a: 'built', b: 'built'});
  assert.equal(read('a'), 'new');
});

test('a build that is killed keeps what it finished, and no part of the rest', async (t) => {
  const {run, read, staged, setFault, faultFile, contentDir, inContent} =
    await emptyBuild(t);
  const steps = [
    sampleStep('a'),
    sampleStep('b', {needs: ['sample/a'], faultFile}),
  ];
  fs.mkdirSync(inContent('staging'));
  setFault('hang');
  const child = spawn(process.execPath, [
    '--input-type=module',
    `--eval=import {runSteps} from ${JSON.stringify(RUN_STEPS)};
      await runSteps(...${JSON.stringify([steps, {contentDir}])});`,
  ]);
  const exited = once(child, 'exit');
  const isHalfway = () =>
    fs
      .readdirSync(inContent('staging'))
      .some((name) =>
        fs.existsSync(inContent('staging', name, 'sample/b.txt')),
      );
  while (!isHalfway()) {
    assert.equal(child.exitCode, null);
    await sleep(20);
  }
  child.kill('SIGKILL');
  await exited;
  assert.deepEqual(fs.readdirSync(inContent('sample')), ['a.txt']);

  setFault('none');
  assert.deepEqual(await run(steps), {a: 'current', b: 'built'});
  assert.equal(read('b'), 'b');

  const longAgo = new Date(0);
  fs.utimesSync(inContent('staging', staged()[0]), longAgo, longAgo);
  await run(steps);
  assert.deepEqual(staged(), []);
});

test('two builds at once both end with whole files', async (t) => {
  const {run, read, staged, reasons} = await emptyBuild(t);
  const names = [...'abcd'];
  const steps = names.map((name) =>
    sampleStep(name, {needs: name === 'a' ? [] : ['sample/a']}),
  );
  await Promise.all([run(steps), run(steps)]);
  assert.deepEqual(Object.values(reasons).filter(Boolean), []);
  assert.deepEqual(names.map(read), names);
  assert.deepEqual(staged(), []);
  const statuses = new Set(Object.values(await run(steps)));
  assert.deepEqual([...statuses], ['current']);
});
