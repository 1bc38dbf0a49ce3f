/** Writes docs/api.md from the routes' own schemas. */
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {format} from 'prettier';
import {z} from 'zod';

import {buildServer} from '../server/buildServer.js';
import {accessOf} from '../server/http/access.js';
import {MAX_BODY_BYTES, MAX_NESTING} from '../server/http/bodies.js';
import {loadSettings} from '../server/settings.js';
import {describeType} from './describeType.js';
import {ERROR_CODES} from './errorCodes.js';

const ACCESS = {
  public: 'Open to all',
  optional: 'Session optional',
  session: 'Needs a session',
  paid: 'Needs the paid tier',
};

const REQUEST_PARTS = {params: 'Path', querystring: 'Query', body: 'Body'};

const errorRows = Object.entries(ERROR_CODES).map(
  ([status, codes]) => `| ${status} | \`${codes.join('`, `')}\` |`,
);

const INTRODUCTION = `# HTTP API

\`node scripts/writeApiDocs.js\` generates this page from the routes' schemas.

Requests and replies are JSON. Send \`Authorization: Bearer <token>\` for a session, and \`X-Time-Zone: <IANA name>\` for daily counts (UTC if absent or unknown). Books are numbered 1 to 66. A \`language\` may be a regional tag such as \`pt-BR\`. A body has at most ${MAX_BODY_BYTES} bytes unless its route says otherwise, and ${MAX_NESTING} levels of nesting; [operations](operations.md#limits) has the other limits.

## Errors

An error is \`{code, message}\`, with \`field\` when one input is at fault and \`retryAfterSeconds\` when waiting helps. Codes are stable, and messages are English. A broken input rule is a 400 with its own code, or else \`invalid_request\`. \`daily_limit\` and \`model_limit\` are spent daily counts, and the other 429s are rates.

| Status | Codes |
| --- | --- |
${errorRows.join('\n')}
`;

async function listRoutes() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'bible-docs-'));
  const routes = [];
  const app = await buildServer(await loadSettings({DATA_DIR}), {
    onRoute: (route) => routes.push(route),
  });
  await app.ready();
  await app.close();
  await rm(DATA_DIR, {recursive: true});
  return routes.filter(
    ({method, schema}) => method !== 'HEAD' && !schema?.hide,
  );
}

const typeOf = (schema, io) =>
  describeType(z.toJSONSchema(schema, {io, unrepresentable: 'any'}));

function describeRoute(route) {
  const {method, url, bodyLimit, schema = {}} = route;
  const facts = [
    schema.summary,
    ACCESS[accessOf(route)],
    bodyLimit && `The body may have ${bodyLimit} bytes`,
  ];
  const inputs = Object.entries(REQUEST_PARTS)
    .filter(([part]) => schema[part])
    .map(([part, label]) => `${label} ${typeOf(schema[part], 'input')}`);
  const replies = Object.entries(schema.response ?? {}).map(
    ([status, reply]) =>
      status === '204' ? status : `${status} ${typeOf(reply, 'output')}`,
  );
  return [
    `## ${method} ${url.replace(/:(\w+)/g, '{$1}')}`,
    `${facts.filter(Boolean).join('. ')}.`,
    ['```text', ...inputs, ...replies, '```\n'].join('\n'),
  ].join('\n\n');
}

const sections = (await listRoutes()).map(describeRoute);
await writeFile(
  new URL('../docs/api.md', import.meta.url),
  await format([INTRODUCTION, ...sections].join('\n'), {parser: 'markdown'}),
);
