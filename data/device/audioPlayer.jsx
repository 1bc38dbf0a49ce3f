import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';

import {AppError} from '../../logic/AppError';

// The one player. Its first source is a prop, since a call made before the
// native view exists is dropped. Later ones are calls, because Android doesn't
// update views in the background, where chapters follow one another.

let report = () => {};
let redraw = () => {};
let video = null;
let loading = null;
// What the view holds: `{source, duration, position}`.
let track = null;
let settings = {key: 0, firstSource: null, paused: true, rate: 1};

function change(changes) {
  settings = {...settings, ...changes};
  redraw();
}

function attach(mounted) {
  video = mounted;
}

const startingAt = (source, seconds) => ({
  ...source,
  startPosition: Math.round(seconds * 1000),
});

function giveSource(source, position) {
  const started = startingAt(source, position);
  if (track && video) {
    video.setSource(started);
  } else {
    change({key: settings.key + 1, firstSource: started});
  }
  track = {source, position};
}

function endLoading(outcome, value) {
  loading?.[outcome](value);
  loading = null;
}

const player = {
  /**
   * `listener` hears `{type, value}`: `playing` (true or false), `position`,
   * `ended` and `failed`; in the browser `skip`, `seek` and `step` too.
   */
  listen(listener) {
    report = (type, value) => listener({type, value});
    return player.stop;
  },

  /** Resolves with the duration in seconds, paused at `startAt`. */
  load: (source, {startAt, title, artist}) =>
    new Promise((resolve, reject) => {
      // Android ignores the source that it already has, and reports no load.
      if (video && track?.duration && track.source.uri === source.uri) {
        video.seek(startAt);
        resolve(track.duration);
      } else {
        loading = {resolve, reject};
        giveSource({...source, metadata: {title, artist}}, startAt);
      }
    }),

  play() {
    change({paused: false});
    video?.resume();
  },

  pause() {
    change({paused: true});
    video?.pause();
  },

  seek: (seconds) => video?.seek(seconds),

  setSpeed: (rate) => change({rate}),

  /** Also takes the controls off the lock screen. */
  stop() {
    loading = null;
    track = null;
    player.pause();
    change({firstSource: null});
  },
};

export default player;

const events = {
  onEnd: () => report('ended'),
  onLoad({duration}) {
    track &&= {...track, duration};
    endLoading('resolve', duration);
  },
  onProgress({currentTime}) {
    track &&= {...track, position: currentTime};
    report('position', currentTime);
  },
  onAudioBecomingNoisy() {
    player.pause();
    report('playing', false);
  },
  onError() {
    track = null;
    if (loading) {
      endLoading('reject', new AppError('playback_failed'));
    } else {
      report('failed');
    }
  },
  onPlaybackStateChanged({isPlaying, isSeeking}) {
    if (isPlaying) {
      change({paused: false});
    }
    if (isPlaying || !isSeeking) {
      report('playing', isPlaying);
    }
  },
};

function subscribe(onChange) {
  redraw = onChange;
  return () => {
    redraw = () => {};
    // Android makes its window anew, as for a change of text size, and the
    // player goes with it. The next one waits at the same place.
    if (track) {
      const firstSource = startingAt(track.source, track.position);
      change({firstSource, paused: true});
      report('playing', false);
    }
  };
}

/** Mounted at the first play: on iOS it claims the audio session. */
export function PlayerSurface() {
  const {firstSource, key, paused, rate} = useSyncExternalStore(
    subscribe,
    () => settings,
  );
  return (
    firstSource && (
      <Video
        key={key}
        {...events}
        ignoreSilentSwitch="ignore"
        paused={paused}
        playInBackground
        playWhenInactive
        progressUpdateInterval={500}
        rate={rate}
        ref={attach}
        showNotificationControls
        source={firstSource}
        style={styles.unseen}
      />
    )
  );
}

const styles = StyleSheet.create({
  unseen: {height: 0, position: 'absolute', width: 0},
});
