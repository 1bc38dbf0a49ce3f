import {AppError} from '../../logic/AppError';

const {mediaSession} = navigator;

let report = () => {};
let audio = null;

function attach(element) {
  audio = element;
}

function release() {
  URL.revokeObjectURL(audio.src);
  audio.removeAttribute('src');
  audio.load();
}

// Without handlers for play and pause, the browser works the element itself.
const SESSION_ACTIONS = {
  seekbackward: () => report('skip', -1),
  seekforward: () => report('skip', 1),
  seekto: ({seekTime}) => report('seek', seekTime),
  previoustrack: () => report('step', -1),
  nexttrack: () => report('step', 1),
};

const player = {
  listen(listener) {
    report = (type, value) => listener({type, value});
    for (const [action, handler] of Object.entries(SESSION_ACTIONS)) {
      mediaSession?.setActionHandler(action, handler);
    }
    return player.stop;
  },

  load: (blob, {startAt, title, artist}) =>
    new Promise((resolve, reject) => {
      URL.revokeObjectURL(audio.src);
      audio.onloadedmetadata = () => {
        audio.onerror = () => report('failed');
        audio.currentTime = startAt;
        resolve(audio.duration);
      };
      audio.onerror = () => reject(new AppError('playback_failed'));
      audio.src = URL.createObjectURL(blob);
      if (mediaSession) {
        const artwork = [{src: '/icon-512.png', sizes: '512x512'}];
        mediaSession.metadata = new MediaMetadata({title, artist, artwork});
      }
    }),

  play() {
    // A browser may refuse sound that no tap asked for.
    audio.play().catch(() => report('playing', !audio.paused));
  },

  pause() {
    audio?.pause();
    if (audio && !audio.src) {
      // Safari lets an element play later only if a tap has loaded it once.
      audio.load();
    }
  },

  seek(seconds) {
    audio.currentTime = seconds;
  },

  setSpeed(rate) {
    audio.defaultPlaybackRate = rate;
    audio.playbackRate = rate;
  },

  stop() {
    if (audio?.src) {
      release();
    }
    if (mediaSession) {
      mediaSession.metadata = null;
    }
  },
};

export default player;

export function PlayerSurface() {
  return (
    <audio
      onEnded={() => report('ended')}
      onPause={() => report('playing', false)}
      onPlay={() => report('playing', true)}
      onTimeUpdate={() => audio && report('position', audio.currentTime)}
      ref={attach}
    />
  );
}
