import * as audioFiles from '../../../data/device/audioFiles';
import player, {PlayerSurface} from '../../../data/device/audioPlayer';
import {liveSignal, outcomeOf} from './outcomes';
import {receive} from './storageCases';

const load = (source, startAt = 0) =>
  player.load(source, {startAt, title: 'John 10', artist: 'YLT'});

const streamed = ({url}) => audioFiles.remoteSource({url}, liveSignal());

/** Runs `work(next)`, where `next(type, accepts)` waits for such an event. */
async function withPlayer({show}, work) {
  const waiting = new Set();
  const stop = player.listen((event) => waiting.forEach((hear) => hear(event)));
  const next = (wanted, accepts = () => true) =>
    new Promise((resolve) =>
      waiting.add(
        ({type, value}) => type === wanted && accepts(value) && resolve(value),
      ),
    );
  await show(<PlayerSurface />);
  return work(next).finally(stop);
}

export default {
  audioPlayer: {
    'plays from a place, pauses, seeks and ends': {
      run: (world) =>
        withPlayer(world, async (next) => {
          const duration = await load(await streamed(world.audio), 4);
          const [started, position] = [next('playing'), next('position')];
          player.play();
          const heard = [await started, (await position) >= 4];
          const paused = next('playing');
          player.pause();
          heard.push(await paused);
          const ended = next('ended');
          player.seek(duration - 0.2);
          player.setSpeed(2);
          player.play();
          await ended;
          return [Math.round(duration), ...heard];
        }),
      gives: [9, true, true, false],
    },
    'loads one source after another, the same one too, and after a stop': {
      run: (world) =>
        withPlayer(world, async () => {
          const {audio} = world;
          await receive('c.mp3', audio, 0, audio.sizeBytes);
          await audioFiles.completeAudioFile('c.mp3', audio.sha256);
          const stored = await audioFiles.storedSource('c.mp3');
          const durations = [
            await load(await streamed(audio)),
            await load(stored),
            await load(stored),
          ];
          player.stop();
          return [...durations, await load(stored)].map(Math.round);
        }),
      gives: [9, 9, 9, 9],
    },
    'refuses what is no sound': {
      run: (world) =>
        withPlayer(world, async () =>
          outcomeOf(load(await streamed(world.picture))),
        ),
      gives: 'playback_failed',
    },
  },
};
