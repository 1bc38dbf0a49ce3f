import assert from 'node:assert/strict';
import {test} from 'node:test';

import axe from 'axe-core';

import {appUnderTest} from './support/app.js';
import {WALKS, walk} from './support/tour.js';

const app = appUnderTest({env: {BILLING: 'local', NARRATION: 'off'}});

// A link that counts the day and gives way to the reader; it draws nothing.
const PASSED_THROUGH = ['Tabs', 'WidgetVerse'];

/** In the page: the screens that the navigator holds, and the one in view. */
function askNavigator() {
  const root = document.getElementById('root');
  const key = Object.keys(root).find((name) => /^__reactContainer/.test(name));
  const fibers = [root[key].stateNode.current];
  for (const {child, ref, sibling} of fibers) {
    if (ref?.current?.getRootState) {
      const {routeNames, routes} = ref.current.getRootState();
      return {
        // The tabs may not be mounted beneath a linked screen.
        registered: [...routeNames, ...(routes[0].state?.routeNames ?? [])],
        shown: ref.current.getCurrentRoute().name,
      };
    }
    fibers.push(...[child, sibling].filter(Boolean));
  }
  return {registered: []};
}

/** In the page: a colour that is halfway through a change means nothing. */
function stopTransitions() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    '* {transition: none !important} [data-paper-ripple] {display: none}',
  );
  document.adoptedStyleSheets = [sheet];
}

/** In the page: axe's serious and critical findings, once all is at rest. */
async function findViolations(options) {
  const look = () => document.body.innerHTML;
  for (let before; before !== look();) {
    before = look();
    await new Promise((resolve) => setTimeout(resolve, 80));
  }
  const {violations} = await window.axe.run({
    resultTypes: ['violations'],
    ...options,
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

// Only the colours differ in the other scheme.
const RULES = [{}, {runOnly: ['color-contrast']}];

const visited = new Set(PASSED_THROUGH);
const registered = new Set();

for (const [person, {options, stops}] of Object.entries(WALKS)) {
  test(`axe finds nothing serious on a ${person}'s walk, light or dark`, async (t) => {
    const phone = await app.open(t, {
      ...(await options(app.server)),
      async prepare(context) {
        await context.addInitScript(axe.source);
        await context.addInitScript(stopTransitions);
      },
    });
    const findings = [];
    const schemes = ['light', 'dark'];
    await walk(phone, stops, async (stop) => {
      for (const [index, colorScheme] of schemes.entries()) {
        await phone.page.emulateMedia({colorScheme});
        const found = await phone.page.evaluate(findViolations, RULES[index]);
        findings.push(...found.map((one) => `${stop}, ${colorScheme}: ${one}`));
      }
      schemes.reverse();
      const screens = await phone.page.evaluate(askNavigator);
      screens.registered.forEach((name) => registered.add(name));
      visited.add(screens.shown);
    });
    assert.deepEqual(findings, []);
  });
}

test('the walks visit every registered screen', () => {
  assert.ok(registered.has('Today'));
  assert.deepEqual(
    [...registered].filter((name) => !visited.has(name)),
    [],
  );
});
