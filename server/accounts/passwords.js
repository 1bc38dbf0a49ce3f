import {randomBytes, timingSafeEqual} from 'node:crypto';
import {availableParallelism} from 'node:os';

import pLimit from 'p-limit';

import {ApiError} from '../errors.js';
import {createThread} from '../threads.js';

// OWASP's advice for scrypt: N = 2^17, r = 8, p = 1, which takes 128 MB.
const DEFAULT_COST = 2 ** 17;
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const KEY_BYTES = 32;
const SALT_BYTES = 16;
// Leaves a core for other requests.
const HASHES_AT_ONCE = availableParallelism() > 2 ? 2 : 1;
const MAX_WAITING = 100;

const idleThreads = [];

async function deriveKey(...request) {
  const thread =
    idleThreads.pop() ??
    createThread(new URL('./hashWorker.js', import.meta.url));
  try {
    return Buffer.from(await thread.run(request));
  } finally {
    idleThreads.push(thread);
  }
}

let commonPasswords;

async function loadCommonPasswords() {
  const {dictionary} = await import('@zxcvbn-ts/language-common');
  return new Set(dictionary['passwords-common']);
}

export async function refuseCommonPassword(password, field = 'password') {
  const folded = password.normalize('NFKC').trim().toLowerCase();
  commonPasswords ??= loadCommonPasswords();
  // The list leaves out repeats such as "aaaaaaaa" and "12341234".
  if ((await commonPasswords).has(folded) || /^(.{0,4})\1+$/u.test(folded)) {
    throw new ApiError(
      400,
      'password_too_common',
      'This password is too easy to guess. Choose another.',
      {field},
    );
  }
}

/** Hashes are stored as `scrypt$cost$salt$key`, so the cost can rise later. */
export function createPasswords(cost = DEFAULT_COST) {
  const queue = pLimit(HASHES_AT_ONCE);

  function derive(password, salt, N) {
    if (queue.pendingCount >= MAX_WAITING) {
      throw new ApiError(
        503,
        'server_busy',
        'Many people are signing in. Try again shortly.',
        {retryAfterSeconds: 10},
      );
    }
    // Keyboards differ in how they compose the same accented letter.
    return queue(deriveKey, password.normalize('NFKC'), salt, KEY_BYTES, {
      N,
      maxmem: MAX_MEMORY_BYTES,
    });
  }

  async function hash(password) {
    const salt = randomBytes(SALT_BYTES).toString('base64');
    const key = await derive(password, salt, cost);
    return ['scrypt', cost, salt, key.toString('base64')].join('$');
  }

  /** Without a stored hash it takes as long, so time gives nothing away. */
  async function verify(password, stored) {
    if (!stored) {
      await hash(password);
      return false;
    }
    const [, storedCost, salt, key] = stored.split('$');
    const derived = await derive(password, salt, Number(storedCost));
    return timingSafeEqual(derived, Buffer.from(key, 'base64'));
  }

  return {hash, verify};
}
