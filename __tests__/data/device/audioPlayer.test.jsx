import {join} from 'node:path';

import {act, render, waitFor} from '@testing-library/react-native';

import player, {PlayerSurface} from '../../../data/device/audioPlayer';
import {DocumentDirectoryPath} from '../../support/app/filesStandIn';
import {video} from '../../support/app/videoStandIn';
import {sampleMp3, writeFiles} from '../../support/audioSample';

test('a window that is made anew waits at the same place, and plays on', async () => {
  await writeFiles(DocumentDirectoryPath, {'a.mp3': sampleMp3(300)});
  const uri = `file://${join(DocumentDirectoryPath, 'a.mp3')}`;
  const listener = jest.fn();
  const stop = player.listen(listener);
  const untilLoaded = (count) =>
    waitFor(() => expect(video.loaded).toHaveLength(count), {timeout: 10_000});

  const first = render(<PlayerSurface />);
  act(() => {
    player.load({uri}, {startAt: 0});
  });
  await untilLoaded(1);
  act(player.play);
  act(() => video.view.advance(100));
  first.unmount();
  expect(listener).toHaveBeenLastCalledWith({type: 'playing', value: false});

  render(<PlayerSurface />);
  await untilLoaded(2);
  expect(video.view).toMatchObject({isPlaying: false, position: 100});
  act(player.play);
  expect(video.view.isPlaying).toBe(true);
  act(stop);
});
