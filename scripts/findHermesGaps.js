import {SourceMap} from 'node:module';

import {parseSync, traverse} from '@babel/core';

import {LACKED_MEMBERS, LACKED_METHODS, PHONE_GLOBALS} from './hermesGaps.js';

/** Uses that a phone never reaches, or that the library provides for itself. */
const HARMLESS = [
  // It defines this global before it reads it.
  /@react-navigation\/native\/.* REACT_NAVIGATION_DEVTOOLS$/,
  // Branches for the browser.
  /react-native-paper\/.* (document|HTMLElement)$/,
  /expo-asset\/.* Image$/,
  // Streams of `fetch`; the app's requests go through XMLHttpRequest.
  /(axios|expo\/src\/winter)\/.* (Readable|Transform)Stream$/,
];

/**
 * What a bundle uses that phones lack, as "file: name". A global is passed
 * over in a file that tests for it with `typeof`.
 */
export function findHermesGaps(script, sourceMap) {
  const map = new SourceMap(sourceMap);
  const used = new Set();
  const tested = new Set();

  function note(set, {loc: {start}}, name) {
    const {originalSource} = map.findEntry(start.line - 1, start.column);
    set.add(`${originalSource}: ${name}`);
  }

  traverse(parseSync(script, {configFile: false, sourceType: 'script'}), {
    ReferencedIdentifier({node, parent, scope}) {
      if (!PHONE_GLOBALS.has(node.name) && !scope.getBinding(node.name)) {
        note(parent.operator === 'typeof' ? tested : used, node, node.name);
      }
    },
    'MemberExpression|OptionalMemberExpression'({node}) {
      const {computed, object, property} = node;
      const members = Object.hasOwn(LACKED_MEMBERS, object.name)
        ? LACKED_MEMBERS[object.name]
        : [];
      if (
        !computed &&
        [...LACKED_METHODS, ...members].includes(property.name)
      ) {
        note(used, property, property.name);
      }
    },
    RegExpLiteral({node}) {
      if (node.flags.includes('v')) {
        note(used, node, 'the v flag');
      }
    },
  });
  return [...used].filter(
    (use) => !tested.has(use) && !HARMLESS.some((known) => known.test(use)),
  );
}
