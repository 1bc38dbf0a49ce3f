/**
 * The content build. Every `content/<topic>/steps.js` default-exports an array
 * of steps, and should import little, since it loads at each start:
 *
 *   {
 *     id: 'study/commentary',         // `<topic>/<name>`; a Bible is `bibles/<id>`
 *     builder: new URL('./buildCommentary.js', import.meta.url),
 *     options: {language: 'en'},      // any JSON, handed to the builder
 *     sources: ['mhcc'],              // pins: content/sources/pins/<id>.json
 *     fallbackSources: ['mhcc-npm'],  // used if one of `sources` can't be had
 *     optionalSources: ['notes'],     // left out if they can't be had
 *     needs: ['bibles/kjv'],          // steps that must be built first
 *     optionalNeeds: ['bibles/krv'],  // steps that it waits for but can lack
 *     data: [new URL('./writing', import.meta.url)], // our files or folders that it reads
 *   }
 *
 * Only `id` and `builder` are required. The builder runs in a worker thread,
 * and default-exports `async ({options, sources, built, contentDir, outDir})`:
 *
 *   sources[id]  `{pin, paths, bytes(path), text(path), json(path)}`, all
 *                synchronous and hash-checked; absent if it couldn't be had
 *   built        the ids among `needs` and `optionalNeeds` that exist
 *   contentDir   where to read their files
 *   outDir       where to write, laid out like `contentDir`; `outDir/<topic>`
 *                exists. Files are moved into place once the builder returns.
 *
 * A step runs again when its builder or a module that this imports changes, or
 * its options, data, pins or the files of the steps that it depends on.
 */
import {existsSync, readdirSync} from 'node:fs';
import {runSteps} from './pipeline/runSteps.js';

const FIRST_TOPIC = 'bibles';

const stepsUrl = (topic) => new URL(`./${topic}/steps.js`, import.meta.url);

async function discoverSteps() {
  const topics = readdirSync(new URL('.', import.meta.url))
    .filter((topic) => topic !== FIRST_TOPIC)
    .sort();
  const steps = [];
  for (const topic of [FIRST_TOPIC, ...topics]) {
    if (existsSync(stepsUrl(topic))) {
      const {default: ofTopic} = await import(stepsUrl(topic));
      steps.push(...ofTopic.map((step) => ({...step, topic})));
    }
  }
  return steps;
}

function withDependencies(steps, only) {
  const chosen = new Set(
    steps.filter(({id, topic}) => only.includes(topic) || only.includes(id)),
  );
  for (const {needs = [], optionalNeeds = []} of chosen) {
    steps
      .filter(({id}) => needs.includes(id) || optionalNeeds.includes(id))
      .forEach((step) => chosen.add(step));
  }
  return steps.filter((step) => chosen.has(step));
}

/**
 * Builds what is missing or stale: everything, or the topics and step ids in
 * `only` with what they depend on. `onProgress` gets `{step, status, reason?,
 * done, total}`, the status being `building`, then `built`, `current`,
 * `missing` (what it needs can't be had) or `failed` (as on a full disk).
 * Resolves `{missing: [{step, reason, usable}]}`; `usable` marks a step that
 * was built from a fallback or without an optional source.
 */
export async function buildContent({only, ...settings}) {
  const steps = await discoverSteps();
  return runSteps(only ? withDependencies(steps, only) : steps, settings);
}
