import {FREE_PRAYER_OPENS_A_DAY} from '../access/limits.js';

export const FEELINGS = [
  'anxious',
  'grieving',
  'grateful',
  'lonely',
  'hopeful',
  'tired',
];

export const MAX_NOTE_LENGTH = 300;
export const CREATED_PRAYERS_A_DAY = 20;

/** `opened` holds the ids of the written prayers opened today. */
export const freeOpensLeft = (opened) =>
  Math.max(0, FREE_PRAYER_OPENS_A_DAY - opened.length);

export const mayOpenFree = (opened, id) =>
  opened.includes(id) || freeOpensLeft(opened) > 0;
