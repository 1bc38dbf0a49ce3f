import {once} from 'node:events';
import {text} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';

import {serverFor} from './testServer.js';

function readMail(raw, {rcptTo}) {
  const [head, ...parts] = raw.split('\r\n\r\n');
  const encoded = parts.join('\n\n');
  const body = /Encoding: base64/.test(head)
    ? Buffer.from(encoded, 'base64').toString()
    : encoded;
  const [code] = /^[A-Z2-9]{8}$/m.exec(body);
  return {to: rcptTo.map(({address}) => address), body, code};
}

/** A test server whose mail arrives, over SMTP on loopback, in `mailbox`. */
export async function serverWithMail(t, now) {
  const mailbox = {mails: [], refuses: false};
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({username, password}, session, done) =>
      done(null, password === 'p@ss' ? {user: username} : {}),
    onRcptTo: (address, session, done) =>
      done(mailbox.refuses ? new Error('Mailbox full') : null),
    async onData(stream, {envelope}, done) {
      mailbox.mails.push(readMail(await text(stream), envelope));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const SMTP_URL = `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  return {server: await serverFor(t, {now, env: {SMTP_URL}}), mailbox};
}
