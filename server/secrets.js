import {createHash, randomInt} from 'node:crypto';

import {CODE_ALPHABET, CODE_LENGTH} from '../logic/access/codes.js';

/** For random secrets only; a password needs scrypt. */
export const hashSecret = (secret) =>
  createHash('sha256').update(secret).digest('hex');

/** A code for people to type. */
export const randomCode = () =>
  Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
