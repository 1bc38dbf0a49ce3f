import assert from 'node:assert/strict';
import {test} from 'node:test';

import {addRecordings, sampleMp3} from '../__tests__/support/audioSample.js';
import {appUnderTest} from './support/app.js';

const app = appUnderTest({env: {NARRATION: 'off'}});
const OPEN_PLAYER = /open the player/;

async function subscriberAt(t, path, options) {
  await addRecordings(app.server, {
    'bsb/01_050.mp3': sampleMp3(60),
    'bsb/02_001.mp3': sampleMp3(90),
    // Three pieces long.
    'bsb/43_010.mp3': sampleMp3(300),
    'bsb/66_022.mp3': sampleMp3(1),
  });
  const user = await app.server.signUp({paid: true});
  const phone = await app.open(t, {user, path, ...options});
  return {
    ...phone,
    user,
    /** Waits until the audio element itself passes `check`. */
    async hears(check) {
      const element = await phone.page.locator('audio').elementHandle();
      await phone.page.waitForFunction(check, element);
    },
  };
}

const advancing = (audio) => !audio.paused && audio.currentTime > 0.3;

test('check 12: a downloaded chapter plays offline, until the subscription ends', async (t) => {
  const phone = await subscriberAt(t, '/bible/bsb/43/10');
  const addresses = [];
  phone.context.on('request', (request) => addresses.push(request.url()));
  await phone.press(OPEN_PLAYER);
  await phone.press('Download John 10');
  await phone.byRole('button', 'Remove John 10').waitFor();
  assert.ok(addresses.some((url) => url.endsWith('/media/audio/bsb/43/10')));
  assert.ok(!addresses.some((url) => url.includes(phone.user.token)));

  await phone.goOffline();
  await phone.page.goto('/downloads');
  await phone.press(/^John \(BSB\)/);
  await phone.press('Play');
  await phone.hears(advancing);
  await phone.sees('From this device');

  await phone.page.clock.setFixedTime('3000-01-01');
  await phone.hears((audio) => audio.paused);
  await phone.press('Play');
  await phone.byId('paywallPage').waitFor();
});

test('a download goes on from its last piece after a restart', async (t) => {
  const ranges = [];
  let isCut = true;
  const phone = await subscriberAt(t, '/bible/bsb/43/10', {
    serviceWorkers: 'block',
    prepare: (context) =>
      context.route('**/media/audio/**', (route) => {
        const {range} = route.request().headers();
        if (isCut && range && !range.startsWith('bytes=0-')) {
          return route.abort();
        }
        ranges.push(range?.split('-')[0]);
        return route.continue();
      }),
  });
  await phone.press(OPEN_PLAYER);
  await phone.press('Download John 10');
  await phone.sees('Needs connection');

  await phone.page.goto('/downloads');
  await phone.sees('Needs connection');
  isCut = false;
  await phone.press('Try again');
  await phone.sees('Downloaded · 1.2 MB');
  assert.deepEqual(ranges.filter(Boolean), [
    'bytes=0',
    'bytes=524288',
    'bytes=1048576',
  ]);

  await phone.press('Remove John (BSB)');
  await phone.sees('No audio on this device');
});

test('Genesis 50 leads to Exodus 1 at the same speed, with no player on screen', async (t) => {
  const lastPlace = {translationId: 'bsb', book: 1, chapter: 50};
  const phone = await subscriberAt(t, '/bible', {
    state: {reading: {lastPlace}},
  });
  await phone.press(OPEN_PLAYER);
  await phone.press('1.5×', 'radio');
  await phone.press('Play');
  await phone.hears(advancing);
  await phone.press('Back');
  await phone.press('More', 'tab');
  await phone.page.locator('audio').evaluate((audio) => {
    audio.currentTime = audio.duration - 0.5;
  });

  await phone.hears(
    (audio) =>
      audio.duration > 80 &&
      audio.currentTime > 0.3 &&
      audio.playbackRate === 1.5 &&
      navigator.mediaSession.metadata.title === 'Exodus 1',
  );
  await phone.press('Bible', 'tab');
  await phone.byRole('heading', 'Exodus 1').waitFor();
});

test('Revelation 22 ends, and it stops', async (t) => {
  const phone = await subscriberAt(t, '/bible/bsb/66/22');
  await phone.page.locator('audio').evaluate((audio) => {
    audio.addEventListener('ended', () => (audio.dataset.ended = 'yes'));
  });
  await phone.press('Play');
  await phone.hears((audio) => audio.dataset.ended && !audio.src);
  await phone.byRole('button', 'Play').waitFor();
  await phone.byRole('button', /^Revelation 22, open/).waitFor();
  await phone.hears(() => navigator.mediaSession.metadata === null);
});

test('skips, seeks and remembers its place', async (t) => {
  const phone = await subscriberAt(t, '/bible/bsb/43/10');
  await phone.press(OPEN_PLAYER);
  await phone.sees('4:59');
  await phone.byRole('slider').click();
  await phone.hears((audio) => Math.abs(audio.currentTime - 150) < 1);
  await phone.press('Forward 15 seconds');
  await phone.press('Forward 15 seconds');
  await phone.press('Back 15 seconds');
  await phone.hears((audio) => Math.abs(audio.currentTime - 165) < 1);

  await phone.page.goto('/bible/bsb/43/10');
  await phone.press('Play');
  await phone.hears((audio) => !audio.paused && audio.currentTime > 164);
});

test('a free reader meets the paywall, and a note where there is no audio', async (t) => {
  await addRecordings(app.server, {'web/43_010.mp3': sampleMp3()});
  const user = await app.server.signUp();
  const phone = await app.open(t, {user, path: '/bible/web/43/9'});
  await phone.sees('Audio not yet available');
  await phone.press('Next chapter');
  await phone.press('Play');
  await phone.byId('paywallPage').waitFor();
});
