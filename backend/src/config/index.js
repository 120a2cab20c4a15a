import { z } from 'zod';
import { Problem } from '../../../domain/Problem.js';
import { readFeedsConfig } from './feeds.js';

const PASSWORD_COST = 11;
const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

const listOf = (entry) =>
  z
    .string()
    .transform((typed) => typed.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entry))
    .default([]);

const origin = z
  .url({ protocol: /^https?$/, error: 'must list addresses such as https://example.org.' })
  .transform((address) => new URL(address).origin);

const proxy = z.union(
  [
    z.enum(['none', 'loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'must list the addresses or subnets of your proxies, or be "loopback" or "none".',
);

const settings = z.object({
  DATABASE_URL: z
    .string({ error: 'is not set. Give the address of a PostgreSQL database.' })
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database.'),
  JWT_SECRET: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535.').int().min(0).max(65_535).default(3000),
  DATABASE_POOL: z.coerce.number('must be a number, at least 2.').int().min(2).default(10),
  CORS_ORIGINS: listOf(origin),
  TRUST_PROXY: listOf(proxy),
  LOG_LEVEL: z.enum(['info', 'error', 'silent'], 'must be info, error or silent.').default('info'),
});

/** Other machines can reach a server on loopback only through a proxy beside it. */
function proxiesOf({ TRUST_PROXY, HOST }) {
  if (TRUST_PROXY.length === 0) return LOOPBACK.test(HOST) ? ['loopback'] : [];
  return TRUST_PROXY.filter((entry) => entry !== 'none');
}

/** The server's settings from environment variables. An empty variable counts as unset. */
export function readConfig(variables) {
  const env = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const { data, error } = settings.safeParse(env);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Problem('bad_setting', `${path[0]} ${message}`);
  }
  return {
    env,
    databaseUrl: data.DATABASE_URL,
    poolSize: data.DATABASE_POOL,
    jwtSecret: data.JWT_SECRET,
    host: data.HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS,
    trustedProxies: proxiesOf(data),
    logLevel: data.LOG_LEVEL,
    passwordCost: PASSWORD_COST,
    feeds: readFeedsConfig(env),
  };
}
