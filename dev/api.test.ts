import { spawnEntryPoint } from '../server/test/entryPointProcess';
import { startFakeYelp, YELP_API_KEY } from '../server/test/fakeYelp';

const API_PATH = require.resolve('./api');

describe('the dev API without a configured source', () => {
  let apiProcess;
  let startupLine;
  let apiUrl;

  beforeAll(async () => {
    apiProcess = spawnEntryPoint(API_PATH);
    startupLine = await apiProcess.waitForOutput(/.+/);
    apiUrl = `http://127.0.0.1:${startupLine.match(/\d+/)}`;
  });
  afterAll(() => apiProcess.sendSignal('SIGTERM'));

  const putScenario = name => fetch(`${apiUrl}/dev/scenario/${name}`, { method: 'PUT' });

  it('prints its address and the fake source', () => {
    expect(startupLine).toMatch(/^API: http:\/\/localhost:\d+ \(source: Sample data\)$/);
  });

  it.each([
    ['http://localhost:8082', true],
    ['http://localhost.example.com:8082', false],
  ])('sends a CORS header to %s: %s', async (origin, isAllowed) => {
    const response = await fetch(`${apiUrl}/source`, { headers: { origin } });

    expect(response.headers.has('access-control-allow-origin')).toBe(isAllowed);
  });

  it('allows the preview to post JSON', async () => {
    const { headers } = await fetch(`${apiUrl}/matches`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8082',
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-methods': expect.stringContaining('POST'),
      'access-control-allow-headers': 'content-type',
    });
  });

  it('switches the scenario', async () => {
    await putScenario('rateLimited');

    expect((await fetch(`${apiUrl}/search?mode=zip&zip=02108`)).status).toBe(429);
  });

  it('returns 400 for an unknown scenario', async () => {
    expect((await putScenario('unknown')).status).toBe(400);
  });
});

describe('the dev API with a configured source', () => {
  let yelp;
  let apiProcess;

  beforeAll(async () => {
    yelp = await startFakeYelp();
    apiProcess = spawnEntryPoint(API_PATH, { YELP_API_KEY, YELP_API_URL: yelp.url });
  });
  afterAll(async () => {
    apiProcess.sendSignal('SIGTERM');
    await yelp.close();
  });

  it('serves that source', async () => {
    expect(await apiProcess.waitForOutput(/\(source: .*/)).toBe('(source: Yelp)');
  });
});
