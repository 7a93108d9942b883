import { createStubSource } from '../test/stubSource';
import { createTestApi } from '../test/testApi';

const PROXY_OPTIONS = { trustedProxies: ['10.0.0.0/8'] };

let api;

afterEach(() => api.close());

function startApi(options = {}) {
  api = createTestApi({ source: createStubSource(), rateLimitPerMinute: 1, ...options });
}

async function getSearchStatus(remoteAddress, forwardedFor) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return (await api.getSearchPage({}, { remoteAddress, headers })).statusCode;
}

describe('rate limit', () => {
  it('returns 429 rate_limited with Retry-After above the limit', async () => {
    startApi();
    await api.getSearchPage();

    const response = await api.getSearchPage();

    expect(response.statusCode).toBe(429);
    expect(response.json().error.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('defaults to 120 requests a minute', async () => {
    startApi({ rateLimitPerMinute: undefined });

    const responses = await Promise.all(Array.from({ length: 121 }, () => api.getSearchPage()));

    expect(responses.filter(response => response.statusCode === 200)).toHaveLength(120);
  });

  it('counts each route separately', async () => {
    startApi();
    await api.getSearchPage();

    expect((await api.server.inject('/source')).statusCode).toBe(200);
  });

  it('counts every providerId as one route', async () => {
    startApi();
    await api.getPlace('first');

    expect((await api.getPlace('second')).statusCode).toBe(429);
  });

  it('does not apply to /health', async () => {
    startApi();
    await api.server.inject('/health');

    expect((await api.server.inject('/health')).statusCode).toBe(200);
  });

  it.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])(
    'after a request from %s, responds to %s with %d',
    async (firstAddress, secondAddress, expectedStatus) => {
      startApi();
      await getSearchStatus(firstAddress);

      expect(await getSearchStatus(secondAddress)).toBe(expectedStatus);
    },
  );

  it('ignores a forged X-Forwarded-For by default', async () => {
    startApi();
    await getSearchStatus('127.0.0.1', '198.51.100.1');

    expect(await getSearchStatus('127.0.0.1', '198.51.100.2')).toBe(429);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    startApi(PROXY_OPTIONS);
    await getSearchStatus('10.0.0.1', '198.51.100.1');

    expect(await getSearchStatus('10.0.0.1', '198.51.100.2')).toBe(200);
  });

  it.each(['198.51.100.1', '[2001:db8::1]'])(
    'ignores the port that a proxy adds to %s',
    async address => {
      startApi(PROXY_OPTIONS);
      await getSearchStatus('10.0.0.1', `${address}:5001`);

      expect(await getSearchStatus('10.0.0.1', `${address}:5002`)).toBe(429);
    },
  );

  it('ignores addresses that a client prepends behind a trusted proxy', async () => {
    startApi(PROXY_OPTIONS);
    await getSearchStatus('10.0.0.1', '203.0.113.1, 198.51.100.1');

    expect(await getSearchStatus('10.0.0.1', '203.0.113.2, 198.51.100.1')).toBe(429);
  });
});
