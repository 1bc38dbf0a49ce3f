import assert from 'node:assert/strict';
import {test} from 'node:test';

import {withTrialBilling} from '../../server/billing/billingMode.js';
import {loadSettings} from '../../server/settings.js';
import {serverFor} from '../support/testServer.js';

const NONE = {source: 'none', expiresAt: null};
const env = {BILLING: 'local'};

const buy = (reader, productId, headers) =>
  reader.post('/billing/purchase', {productId}, headers);

test('with billing off nobody can grant themselves the paid tier', async (t) => {
  const server = await serverFor(t);
  const reader = await server.signUp();
  assert.equal((await server.get('/billing/products')).body.billing, 'off');
  const {status, body} = await buy(reader, 'yearly');
  assert.deepEqual([status, body.code], [403, 'billing_off']);
  assert.deepEqual((await reader.get('/entitlement')).body, NONE);
});

test('a purchase lasts its period, and never shortens another', async (t) => {
  const server = await serverFor(t, {env, now: '2026-01-31T09:00Z'});
  const reader = await server.signUp();
  for (const [productId, day] of [
    ['weekly', '2026-02-07'],
    ['weekly', '2026-02-07'],
    ['monthly', '2026-02-28'],
    ['yearly', '2027-01-31'],
    ['weekly', '2027-01-31'],
  ]) {
    assert.deepEqual((await buy(reader, productId)).body, {
      source: 'personal',
      expiresAt: `${day}T09:00:00.000Z`,
    });
  }
  assert.equal((await buy(reader, 'forever')).status, 400);
});

test('a paid route opens with a purchase and closes at its end', async (t) => {
  const server = await serverFor(t, {
    env,
    now: '2026-01-01T09:00Z',
    prepare: (app) => app.get('/paid', {config: {access: 'paid'}}, () => ({})),
  });
  const reader = await server.signUp();
  assert.equal((await server.get('/paid')).status, 401);
  assert.equal((await reader.get('/paid')).body.code, 'paid_tier_required');
  await buy(reader, 'weekly');
  assert.equal((await reader.get('/paid')).status, 200);
  server.setTime('2026-01-08T09:00Z');
  assert.equal((await reader.get('/paid')).status, 402);
  assert.deepEqual((await reader.get('/entitlement')).body, NONE);
});

test('a trial run turns billing on for this machine only', async () => {
  for (const [settings, billing] of [
    [{}, 'trial'],
    [{HOST: '::1'}, 'trial'],
    [{BILLING: 'off'}, 'off'],
    [{HOST: '0.0.0.0'}, undefined],
    [{HOST: '127.0.0.1.example.org'}, undefined],
    [{TRUST_PROXY: '127.0.0.1'}, undefined],
    [{NODE_ENV: 'production'}, undefined],
  ]) {
    const {BILLING} = withTrialBilling(await loadSettings(settings));
    assert.equal(BILLING, billing, JSON.stringify(settings));
  }
});

test('a trial run refuses a purchase that came through a proxy', async (t) => {
  const server = await serverFor(t, {
    prepare: ({settings}) =>
      Object.assign(settings, withTrialBilling(settings)),
  });
  const reader = await server.signUp();
  for (const headers of [
    {'x-forwarded-for': '192.0.2.1'},
    {forwarded: 'for=192.0.2.1'},
    {via: '1.1 proxy'},
    {host: 'bible.example.org'},
  ]) {
    assert.equal((await buy(reader, 'weekly', headers)).status, 403);
  }
  assert.equal((await buy(reader, 'weekly')).status, 200);
});
