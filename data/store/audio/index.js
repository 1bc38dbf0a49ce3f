import coverage from './coverage';
import downloads from './downloads';
import downloadsSaga from './downloadsSaga';
import playback from './playback';
import playbackSaga from './playbackSaga';

export default [
  coverage,
  {...downloads, saga: downloadsSaga},
  {...playback, saga: playbackSaga},
];
