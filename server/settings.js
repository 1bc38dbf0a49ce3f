import {resolve} from 'node:path';

import envPaths from 'env-paths';
import {z} from 'zod';

import {contentFolders} from '../content/folders.js';
import {OperatorError} from './errors.js';
import {loadFromTopics} from './topics.js';

const DEFAULT_DATA_DIR = envPaths('bible-reading-prayer', {suffix: ''}).data;
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

export const numberSetting = (min, max) =>
  z.coerce
    .number(`must be a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

export const urlSetting = (...protocols) =>
  z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be an address that starts with ${protocols.join(':// or ')}://`,
  });

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(PROXY_RANGE_NAMES),
]);

const CORE_SETTINGS = {
  NODE_ENV: z.string().optional(),
  PORT: numberSetting(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .transform((folder) => resolve(folder))
    .default(DEFAULT_DATA_DIR),
  DATABASE_URL: urlSetting('postgres', 'postgresql').optional(),
  AI_BASE_URL: urlSetting('http', 'https').optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_PROVIDER_NAME: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .refine(
      (proxies) => proxies.every((one) => proxySchema.safeParse(one).success),
      "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8",
    )
    .optional(),
  REQUESTS_PER_MINUTE: numberSetting(1, 1e12).default(12_000),
  AUTH_ATTEMPTS_PER_MINUTE: numberSetting(1, 1e12).default(120),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info'],
      'must be silent, error, warn or info',
    )
    .default('warn'),
};

/** Checked settings under their variables' names. A blank one is unset. */
export async function loadSettings(env) {
  const shape = Object.assign(
    {...CORE_SETTINGS},
    ...(await loadFromTopics('settings.js')),
  );
  const given = Object.keys(shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const {data, error} = z.object(shape).safeParse(Object.fromEntries(given));
  if (error) {
    // Values stay out of the message: some of them hold passwords.
    const faults = error.issues.map(
      ({path, message}) => `Setting ${path[0]}: ${message}.`,
    );
    throw new OperatorError([...new Set(faults)].join('\n'));
  }
  const {contentDir, mirrorDir} = contentFolders(env);
  return {...data, CONTENT_DIR: resolve(contentDir), SOURCES_MIRROR: mirrorDir};
}
