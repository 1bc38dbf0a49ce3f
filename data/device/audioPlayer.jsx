import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';

import {AppError} from '../../logic/AppError';

// The one player. It is driven by calls rather than props, because Android
// doesn't update views in the background, where chapters follow one another.

let report = () => {};
let redraw = () => {};
let video = null;
let loading = null;
let settings = {isMounted: false, paused: true, rate: 1};

function change(changes) {
  settings = {...settings, ...changes};
  redraw();
}

function attach(mounted) {
  video = mounted;
  if (video && loading) {
    video.setSource(loading.source);
  }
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
      const startPosition = Math.round(startAt * 1000);
      const metadata = {title, artist};
      loading = {resolve, reject, source: {...source, startPosition, metadata}};
      change({isMounted: true});
      attach(video);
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
    player.pause();
    change({isMounted: false});
  },
};

export default player;

const events = {
  onEnd: () => report('ended'),
  onLoad: ({duration}) => endLoading('resolve', duration),
  onProgress: ({currentTime}) => report('position', currentTime),
  onAudioBecomingNoisy() {
    player.pause();
    report('playing', false);
  },
  onError() {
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
  };
}

/** Mounted at the first play: on iOS it claims the audio session. */
export function PlayerSurface() {
  const {isMounted, paused, rate} = useSyncExternalStore(
    subscribe,
    () => settings,
  );
  return (
    isMounted && (
      <Video
        {...events}
        ignoreSilentSwitch="ignore"
        paused={paused}
        playInBackground
        playWhenInactive
        progressUpdateInterval={500}
        rate={rate}
        ref={attach}
        showNotificationControls
        style={styles.unseen}
      />
    )
  );
}

const styles = StyleSheet.create({
  unseen: {height: 0, position: 'absolute', width: 0},
});
