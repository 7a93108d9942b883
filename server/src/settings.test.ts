import { parseSettings, SettingsError } from './settings';

describe('parseSettings', () => {
  it('defaults to the loopback interface, no source and no trusted proxy', () => {
    expect(parseSettings({})).toEqual({
      host: '127.0.0.1',
      port: 3000,
      yelpApiUrl: 'https://api.yelp.com',
      yelpCallsPerSecond: 5,
      yelpDailyCallsPerClient: 500,
    });
  });

  it('reads every variable', () => {
    const settings = parseSettings({
      DATABASE_URL: 'postgres://app@127.0.0.1/noshwheel',
      YELP_API_KEY: 'key',
      YELP_API_URL: 'http://127.0.0.1:4000',
      YELP_CALLS_PER_SECOND: '20',
      YELP_DAILY_CALLS_PER_CLIENT: '100',
      HOST: '0.0.0.0',
      PORT: '8080',
      TRUST_PROXY: '10.0.0.0/8, ::1',
      RATE_LIMIT_PER_MINUTE: '30',
    });

    expect(settings).toEqual({
      databaseUrl: 'postgres://app@127.0.0.1/noshwheel',
      yelpApiKey: 'key',
      yelpApiUrl: 'http://127.0.0.1:4000',
      yelpCallsPerSecond: 20,
      yelpDailyCallsPerClient: 100,
      host: '0.0.0.0',
      port: 8080,
      trustedProxies: ['10.0.0.0/8', '::1'],
      rateLimitPerMinute: 30,
    });
  });

  it('treats an empty variable as unset', () => {
    expect(parseSettings({ DATABASE_URL: '', PORT: '' })).toEqual(parseSettings({}));
  });

  it.each([
    ['DATABASE_URL', 'mysql://app:password@127.0.0.1', 'must be a postgres:// URL'],
    [
      'DATABASE_URL',
      'postgres://app:p/w@127.0.0.1/db',
      'must be a valid URL, with a percent-encoded password',
    ],
    [
      'DATABASE_URL',
      'postgres://127.0.0.1/db?sslrootcert=missing.pem',
      'names an sslrootcert file that cannot be read (ENOENT)',
    ],
    ['YELP_DAILY_CALLS_PER_CLIENT', '0', 'must be >= 1'],
    ['TRUST_PROXY', '0.0.0.0/0', 'must not contain a /0 range'],
    ['YELP_API_KEY', 'Bearer key', 'must be ASCII without whitespace'],
    ['YELP_API_URL', 'localhost', 'must be an http:// or https:// origin'],
    ['YELP_API_URL', 'http://127.0.0.1/v3', 'must be an origin without a path'],
    ['PORT', 'http', 'must be an integer'],
    ['PORT', '65536', 'must be <= 65535'],
    ['TRUST_PROXY', 'true', 'must be a comma-separated list of IP addresses and CIDR ranges'],
    ['RATE_LIMIT_PER_MINUTE', '0', 'must be >= 1'],
    ['RATE_LIMIT_PER_MINUTE', '1.5', 'must be an integer'],
  ])('rejects %s=%s without quoting the value', (name, value, constraint) => {
    expect(() => parseSettings({ [name]: value })).toThrow(
      new SettingsError(`${name} ${constraint}`),
    );
  });

  it('names every invalid variable', () => {
    expect(() => parseSettings({ PORT: '-1', RATE_LIMIT_PER_MINUTE: '0' })).toThrow(
      'PORT must be >= 0; RATE_LIMIT_PER_MINUTE must be >= 1',
    );
  });
});
