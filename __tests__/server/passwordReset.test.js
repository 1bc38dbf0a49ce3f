import assert from 'node:assert/strict';
import {test} from 'node:test';

import {LOCALES} from '../../logic/localization/locales.js';
import {serverWithMail} from '../support/mailServer.js';
import {PASSWORD, serverFor} from '../support/testServer.js';

const NEW_PASSWORD = 'a lamp unto my feet';
const now = '2026-06-01T12:00Z';

const request = (server, email, language) =>
  server.post('/auth/reset/request', {email, language});

const confirm = (server, email, code) =>
  server.post('/auth/reset/confirm', {email, code, password: NEW_PASSWORD});

test('a mailed code sets a new password once, and ends old sessions', async (t) => {
  const {server, mailbox} = await serverWithMail(t, now);
  const [reader, other] = [await server.signUp(), await server.signUp()];
  const {email} = reader;
  assert.equal((await request(server, email.toUpperCase())).status, 204);
  const [{to, code}] = mailbox.mails;
  assert.deepEqual(to, [email]);
  assert.equal((await confirm(server, other.email, code)).status, 400);

  const typed = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
  const {token} = (await confirm(server, email, typed)).body;
  assert.equal((await server.withToken(token).get('/account')).status, 200);
  assert.equal((await reader.get('/account')).status, 401);
  assert.equal((await confirm(server, email, code)).body.code, 'wrong_code');
  const signIn = (password) => server.post('/auth/sign-in', {email, password});
  assert.equal((await signIn(PASSWORD)).status, 401);
  assert.equal((await signIn(NEW_PASSWORD)).status, 200);
});

test('each locale has its own letter, and a stranger gets none', async (t) => {
  const {server, mailbox} = await serverWithMail(t, now);
  assert.equal((await request(server, 'nobody@example.org')).status, 204);
  await Promise.all(
    LOCALES.map(async (locale) =>
      request(server, (await server.signUp()).email, locale),
    ),
  );
  const letters = mailbox.mails.map(({body, code}) => body.replace(code, ''));
  assert.equal(new Set(letters).size, LOCALES.length);
});

test('a code expires, and guesses at it are limited', async (t) => {
  const {server, mailbox} = await serverWithMail(t, now);
  const {email} = await server.signUp();
  await request(server, email);
  const [{code}] = mailbox.mails;
  server.setTime('2026-06-01T12:30Z');
  for (let guess = 0; guess < 10; guess++) {
    assert.equal((await confirm(server, email, code)).body.code, 'wrong_code');
  }
  server.setTime(now);
  assert.equal((await confirm(server, email, code)).status, 429);
});

test('an address gets five mails a day, and a failed one is not counted', async (t) => {
  const {server, mailbox} = await serverWithMail(t, now);
  const {email} = await server.signUp();
  mailbox.refuses = true;
  assert.equal((await request(server, email)).body.code, 'mail_failed');
  mailbox.refuses = false;
  const replies = await Promise.all(
    Array.from({length: 6}, () => request(server, email)),
  );
  const statuses = replies.map(({status}) => status).sort();
  assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
});

test('without mail, the operator hands out the code', async (t) => {
  const server = await serverFor(t);
  const {email} = await server.signUp();
  assert.equal((await request(server, email)).body.code, 'mail_not_configured');
  const {stdout} = await server.run('account', 'reset', email);
  const code = stdout.trim().split('\n').at(-1);
  assert.equal((await confirm(server, email, code)).status, 200);
});
