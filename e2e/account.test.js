import assert from 'node:assert/strict';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';

import {serverWithMail} from '../__tests__/support/mailServer.js';
import {PASSWORD, serverFor} from '../__tests__/support/testServer.js';
import {issueResetCode} from '../server/accounts/resetCodes.js';
import {createChurch} from '../server/church/churches.js';
import {appUnderTest} from './support/app.js';
import {openPhone} from './support/phone.js';

const NEW_PASSWORD = 'a lamp unto my feet';

const app = appUnderTest();

const fill = (phone, label, text) =>
  phone.page
    .getByLabel(label, {exact: true})
    .filter({visible: true})
    .fill(text);

const signInStatus = async ({email}, password) =>
  (await app.server.post('/auth/sign-in', {email, password})).status;

async function signedIn(t, path) {
  const user = await app.server.signUp();
  return {user, phone: await app.open(t, {path, user})};
}

async function addChurch(plan) {
  const admin = await app.server.signUp();
  const church = await createChurch(app.server.app.db, {
    name: 'Grace Chapel',
    seatLimit: 1,
    activeUntil: '2999-12-31',
    adminId: admin.id,
    ...plan,
  });
  return {...church, admin};
}

async function join(phone, code) {
  await fill(phone, 'Church code', code);
  await phone.press('Join');
}

test('check 10: a church code unlocks the paid tier and takes a seat, until none is free', async (t) => {
  const {admin, code} = await addChurch();
  const office = await app.open(t, {path: '/more', user: admin});
  await office.press(/Church admin/);
  await office.sees('Places taken: 0 of 1');

  const {phone: member} = await signedIn(t, '/subscription');
  await member.sees(member.t('paywallPage.billing.off'));
  assert.equal(await member.byRole('button', 'Monthly').count(), 0);
  await member.press('Join with a church code');
  await join(member, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await member.sees('Grace Chapel');
  await member.press('Back');
  await member.sees('Your church covers you');
  await office.page.reload();
  await office.sees('Places taken: 1 of 1');

  const {phone: late} = await signedIn(t, '/my-church');
  await join(late, code);
  await late.sees('This church has no free places');
  await join(late, 'ZZZZ ZZZZ');
  await late.sees(late.t('errors.unknown_code'));
  await join(late, (await addChurch({activeUntil: '2020-01-01'})).code);
  await late.sees(late.t('errors.church_lapsed'));

  await office.press('Make a new code');
  await office.press('Replace the code');
  const newCode = await office
    .byId('churchAdminPage.code')
    .filter({hasNotText: `${code.slice(0, 4)} ${code.slice(4)}`})
    .textContent();
  await member.press('Join with a church code');
  await member.press('Leave this church plan');
  await member.press('Leave');
  await member.byRole('button', 'Join').waitFor();
  await join(late, newCode);
  await late.sees('Grace Chapel');
});

test('where billing is local, a subscription is granted and restored', async (t) => {
  const server = await serverFor(t, {env: {BILLING: 'local'}});
  const phone = await openPhone(app.browser, await server.listen(), {
    path: '/subscription',
    user: await server.signUp(),
  });
  t.after(() => phone.context.close());
  await phone.sees('no money is taken');
  await phone.press('Restore purchases');
  await phone.sees('This account has no subscription.');
  await phone.press('Monthly');
  await phone.sees('You are subscribed until');
});

test('a reader changes the password, exports and signs out', async (t) => {
  const {phone, user} = await signedIn(t, '/my-account');
  await phone.press(/Change password/);
  await fill(phone, 'Current password', 'not my password');
  await fill(phone, 'New password', NEW_PASSWORD);
  await phone.press('Save');
  await phone.sees(phone.t('errors.wrong_password'));
  await fill(phone, 'Current password', PASSWORD);
  await phone.press('Save');
  await phone.sees('Password changed');
  assert.equal(await signInStatus(user, NEW_PASSWORD), 200);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press('Export my data'),
  ]);
  assert.match(download.suggestedFilename(), /\.json$/);
  assert.equal(
    (await json(await download.createReadStream())).account.email,
    user.email,
  );

  await phone.press(/Sign out/);
  await phone
    .byId('signOutPopup')
    .getByRole('button', {name: phone.t('signOutPopup.confirm')})
    .click();
  await phone.press('More', 'tab');
  await phone.sees('Sign in or create an account');
});

test('a mailed code resets a password, and the address is typed once', async (t) => {
  const {server, mailbox} = await serverWithMail(t);
  const {email} = await server.signUp();
  const phone = await openPhone(app.browser, await server.listen(), {
    path: '/sign-in',
  });
  t.after(() => phone.context.close());
  await fill(phone, 'E-mail', email);
  await phone.press('Forgot your password?');
  await phone.press('Back to sign-in');
  await phone.press('Forgot your password?');

  mailbox.refuses = true;
  await phone.press('Send a code');
  await phone.sees(phone.t('errors.mail_failed'));
  mailbox.refuses = false;
  await phone.press('Send a code');
  await phone.sees(phone.t('resetForm.steps.mailed'));
  const [{code, to}] = mailbox.mails;
  assert.deepEqual(to, [email]);
  await fill(phone, 'Reset code', code.toLowerCase());
  await fill(phone, 'New password', NEW_PASSWORD);
  await phone.press('Set password and sign in');
  await phone.press('More', 'tab');
  await phone.sees(email);
});

test("with no mail, the operator's code resets a password", async (t) => {
  const user = await app.server.signUp();
  const phone = await app.open(t, {path: '/sign-in'});
  await fill(phone, 'E-mail', user.email);
  await phone.press('Forgot your password?');
  await phone.press('Send a code');
  await phone.sees('This server doesn’t send e-mail');
  await fill(phone, 'New password', NEW_PASSWORD);
  await fill(phone, 'Reset code', 'ZZZZZZZZ');
  await phone.press('Set password and sign in');
  await phone.sees(phone.t('errors.wrong_code'));
  await fill(
    phone,
    'Reset code',
    await issueResetCode(app.server.app.db, user.id, new Date(), 30),
  );
  await phone.press('Set password and sign in');
  await phone.press('More', 'tab');
  await phone.sees(user.email);
});

test('deleting the account takes the password, and leaves a guest', async (t) => {
  const {phone, user} = await signedIn(t, '/delete-account');
  await fill(phone, 'Password', 'not my password');
  await phone.press('Delete my account for good');
  await phone.sees(phone.t('errors.wrong_password'));
  await fill(phone, 'Password', PASSWORD);
  await phone.press('Delete my account for good');
  await phone.press('More', 'tab');
  await phone.sees('Sign in or create an account');
  assert.equal(await signInStatus(user, PASSWORD), 401);

  await phone.press(/Privacy/);
  await phone.sees('not end-to-end encrypted');
  await phone.press('Back');
  await phone.press(/About/);
  await phone.sees('does not replace worship or fellowship');
  await phone.sees(/Version \d+\.\d+/);
});
