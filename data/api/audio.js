import {audioChapterSchema, coverageSchema} from '../../logic/api/audio';
import {chapterKey} from '../../logic/bible/places';
import {serverAddress} from '../device/serverAddress';
import {request, sessionHeaders} from './client';

export const fetchCoverage = (translationId) =>
  request({url: `/audio/${translationId}`}, coverageSchema);

/** Waits while the server narrates a chapter that it has no file for. */
export const fetchAudioChapter = (place) =>
  request({url: `/audio/${chapterKey(place)}`}, audioChapterSchema);

/** How to ask for a chapter's file. The token travels in a header only. */
export const mediaRequest = ({url}, headers) => ({
  url: serverAddress + url,
  headers: {...sessionHeaders(), ...headers},
});
