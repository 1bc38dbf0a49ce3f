import {test} from 'node:test';

import {appUnderTest} from './support/app.js';

const app = appUnderTest();

test('a newcomer gets another English Bible where the server lacks the usual one', async (t) => {
  const withoutBsb = async (route) => {
    const offers = await (await route.fetch()).json();
    await route.fulfill({json: offers.filter(({id}) => id !== 'bsb')});
  };
  const phone = await app.open(t, {
    fresh: true,
    serviceWorkers: 'block',
    prepare: (context) => context.route('**/translations', withoutBsb),
  });
  await phone.press('Continue');
  await phone.page
    .getByRole('radio', {name: 'World English Bible', checked: true})
    .waitFor();
  await phone.press('Continue');
  await phone.press('Continue as guest');
  await phone.press('Bible', 'tab');
  await phone.sees('In the beginning, God');
});
