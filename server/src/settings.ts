import path from 'node:path';

import { config as loadEnvFile } from 'dotenv';
import { parse as parseConnectionString } from 'pg-connection-string';
import { z } from 'zod';

const ENV_FILE_PATH = path.join(__dirname, '../.env');
const MAX_PORT = 65_535;

export type Environment = Record<string, string | undefined>;

/** `message` names each invalid variable and never quotes a value, which can be a secret. */
export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses and CIDR ranges',
});

const positiveIntegerSchema = z.coerce
  .number('must be an integer')
  .int('must be an integer')
  .min(1, 'must be >= 1');

/** The parser also reads the TLS files that the URL names. */
function checkConnectionString(url: string, context: z.RefinementCtx): void {
  try {
    parseConnectionString(url);
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    const fileParameterNames = url.match(/(?<=[?&])ssl(rootcert|cert|key)(?==)/g);
    context.addIssue(
      syscall && fileParameterNames
        ? `names an ${fileParameterNames.join(' or ')} file that cannot be read (${code})`
        : 'must be a valid URL, with a percent-encoded password',
    );
  }
}

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
      .superRefine(checkConnectionString)
      .optional(),
    YELP_API_KEY: z
      .string()
      .regex(/^[!-~]+$/, 'must be ASCII without whitespace')
      .optional(),
    YELP_API_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http:// or https:// origin', abort: true })
      .refine(url => new URL(url).pathname === '/', 'must be an origin without a path')
      .default('https://api.yelp.com'),
    YELP_CALLS_PER_SECOND: positiveIntegerSchema.default(5),
    // A tenth of the 5,000 calls that Yelp allows a day.
    YELP_DAILY_CALLS_PER_CLIENT: positiveIntegerSchema.default(500),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be an integer')
      .int('must be an integer')
      .min(0, 'must be >= 0')
      .max(MAX_PORT, `must be <= ${MAX_PORT}`)
      .default(3000),
    TRUST_PROXY: z
      .string()
      .refine(list => !/\/0\b/.test(list), 'must not contain a /0 range')
      .transform(list => list.split(',').map(address => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .optional(),
    RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.optional(),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    yelpApiKey: variables.YELP_API_KEY,
    yelpApiUrl: variables.YELP_API_URL,
    yelpCallsPerSecond: variables.YELP_CALLS_PER_SECOND,
    yelpDailyCallsPerClient: variables.YELP_DAILY_CALLS_PER_CLIENT,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
  }));
export type Settings = z.infer<typeof settingsSchema>;

/** Adds the variables of `server/.env`, if it exists, that the process does not already define. */
export function loadEnvironment(): Environment {
  loadEnvFile({ path: ENV_FILE_PATH, quiet: true });
  return process.env;
}

/** An empty variable counts as unset. Throws `SettingsError`. */
export function parseSettings(environment: Environment): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (!result.success) {
    const messages = result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`);
    throw new SettingsError([...new Set(messages)].join('; '));
  }
  return result.data;
}
