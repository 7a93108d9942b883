import { spawnEntryPoint } from '../test/entryPointProcess';
import { startFakeYelp, YELP_API_KEY } from '../test/fakeYelp';
import { createYelpBusiness } from '../test/yelpFixtures';

const MAIN_PATH = require.resolve('./main');
const SERVER_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

let yelp;
let serverProcess;

beforeEach(async () => {
  yelp = await startFakeYelp();
});

afterEach(async () => {
  serverProcess.sendSignal('SIGKILL');
  await yelp.close();
});

const spawnYelpServer = settings =>
  spawnEntryPoint(MAIN_PATH, { YELP_API_KEY, YELP_API_URL: yelp.url, ...settings });

describe('the production server', () => {
  it('exits with a one-line error when no source is configured', async () => {
    serverProcess = spawnEntryPoint(MAIN_PATH);

    expect(await serverProcess.waitForExit()).toEqual({
      exitCode: 1,
      stderr:
        'Cannot start the server: DATABASE_URL or YELP_API_KEY is required; see server/.env.example\n',
    });
  });

  it('exits with a one-line error when PORT is in use', async () => {
    serverProcess = spawnYelpServer({ PORT: new URL(yelp.url).port });

    expect(await serverProcess.waitForExit()).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot start the server: listen EADDRINUSE.*\n$/),
    });
  });

  it('finishes a request in flight after SIGTERM, then exits with 0', async () => {
    serverProcess = spawnYelpServer();
    const serverUrl = await serverProcess.waitForOutput(SERVER_URL_PATTERN);
    yelp.businesses = [createYelpBusiness()];
    yelp.intercept = async () => {
      serverProcess.sendSignal('SIGTERM');
      await serverProcess.waitForOutput(/shutting down/);
    };

    const response = await fetch(`${serverUrl}/search?mode=zip&zip=02108`);

    expect((await response.json()).results).toHaveLength(1);
    expect((await serverProcess.waitForExit()).exitCode).toBe(0);
  });
});
