import {Image} from 'expo-image';

/** Stores these pictures for use offline. */
export const keepPictures = (urls) => Image.prefetch(urls, 'disk');

/** What to give expo-image for a picture; it looks in its own cache. */
export const pictureAddress = async (url) => url;
