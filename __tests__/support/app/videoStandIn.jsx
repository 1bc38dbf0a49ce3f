// react-native-video, after its VideoManagerModule.kt, ReactExoplayerView.java
// and RCTVideoManager.swift. It reads its source, and makes no sound.
import {readFile} from 'node:fs/promises';

import axios from 'axios';
import {useEffect, useImperativeHandle, useState} from 'react';
import {Platform} from 'react-native';

// As in audioSample.js.
const BYTES_A_SECOND = 4000;
const MP3_FIRST_BYTE = 0xff;
const PROGRESS_MS = 20;

/** `view` is the native view that is on screen; `loaded` lists its sources. */
export const video = {view: null, loaded: []};

const bytesOf = async ({uri, headers}) =>
  uri.startsWith('file://')
    ? readFile(uri.slice('file://'.length))
    : (await axios(uri, {headers, responseType: 'arraybuffer'})).data;

class NativeView {
  isPaused = true;
  isPlaying = false;

  async setSource(source) {
    const isSame = ['uri', 'startPosition'].every(
      (key) => source[key] === this.source?.[key],
    );
    if (isSame && Platform.OS === 'android') {
      return;
    }
    Object.assign(this, {source, duration: undefined});
    const bytes = await bytesOf(source).catch(() => null);
    if (this.source !== source) {
      return;
    }
    if (bytes?.[0] !== MP3_FIRST_BYTE) {
      this.props.onError({error: {}});
      return;
    }
    video.loaded.push(source);
    this.duration = bytes.length / BYTES_A_SECOND;
    this.position = source.startPosition / 1000;
    this.props.onLoad({duration: this.duration});
    this.setPaused(this.isPaused);
  }

  /** Also what the lock screen's button does. */
  setPaused(isPaused) {
    this.isPaused = isPaused;
    const isPlaying = !isPaused && this.position < this.duration;
    if (isPlaying !== this.isPlaying) {
      this.isPlaying = isPlaying;
      this.props.onPlaybackStateChanged({isPlaying, isSeeking: false});
    }
  }

  seek(seconds) {
    this.position = seconds;
  }

  advance(seconds) {
    if (!this.isPlaying) {
      return;
    }
    this.position += seconds * this.props.rate;
    if (this.position < this.duration) {
      this.props.onProgress({currentTime: this.position});
    } else {
      this.setPaused(this.isPaused);
      this.props.onEnd();
    }
  }
}

export default function Video({ref, ...props}) {
  const [view] = useState(() => new NativeView());
  const {paused, source} = props;
  view.props = props;

  // The native view comes after React's commit, and a call before it is lost.
  useEffect(() => {
    const mounting = setTimeout(() => (video.view = view));
    const clock = setInterval(
      () => view.advance(PROGRESS_MS / 1000),
      PROGRESS_MS,
    );
    return () => {
      clearTimeout(mounting);
      clearInterval(clock);
      view.source = null;
      video.view = null;
    };
  }, [view]);
  useEffect(() => {
    const update = setTimeout(() => source && view.setSource(source));
    return () => clearTimeout(update);
  }, [source, view]);
  useEffect(() => view.setPaused(paused), [paused, view]);

  useImperativeHandle(
    ref,
    () => ({
      pause: () => video.view?.setPaused(true),
      resume: () => video.view?.setPaused(false),
      seek: (seconds) => video.view?.seek(seconds),
      setSource: (next) => video.view?.setSource(next),
    }),
    [],
  );
  return null;
}
