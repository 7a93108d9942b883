import { SourceUnavailableError } from './sources/errors';
import { createStubSource } from '../test/stubSource';
import { createTestApi } from '../test/testApi';

let source;
let api;

beforeEach(() => {
  source = createStubSource();
  api = createTestApi({ source });
});
afterEach(() => api.close());

const getLogEntries = () => api.logLines.map(line => JSON.parse(line));

describe('logging', () => {
  it.each([
    ['/search?mode=near&latitude=42.357&longitude=-71.068', '/search', 200],
    ['/search?mode=near&latitude=42.357&longitude=invalid', '/search', 400],
    ['/search?mode=zip&zip=02108', '/search', 200],
    ['/search?mode=zip&zip=00000', '/search', 404],
    ['/place/osm-node-123', '/place/:providerId', 404],
    ['/places?providerIds=osm-node-123', '/places', 200],
    ['/suggestions?name=Tatte&latitude=42.357&longitude=-71.068', '/suggestions', 200],
    ['/suggestions?name=Tatte%00', '/suggestions', 400],
    ['/localities?name=Boston', '/localities', 200],
    ['/unknown?zip=02108', undefined, 404],
  ])('logs only the route, status and duration of %s', async (url, route, statusCode) => {
    await api.server.inject({ url, remoteAddress: '192.0.2.1' });

    expect(getLogEntries()).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        reqId: 'req-1',
        req: { method: 'GET', route },
        res: { statusCode },
        durationMs: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });

  it('logs nothing for a path that the router rejects', async () => {
    await api.server.inject('/place/osm-node-123%zz');

    expect(api.logLines).toEqual([]);
  });

  it.each([
    ['is not JSON', '{"items": [{"name": Tatte}]}'],
    ['is invalid', '{"center": "Tatte"}'],
  ])('logs no name from a body that %s', async (_case, payload) => {
    const headers = { 'content-type': 'application/json' };

    await api.server.inject({ method: 'POST', url: '/matches', headers, payload });

    expect(getLogEntries()).toMatchObject([{ res: { statusCode: 400 } }]);
    expect(api.logLines.join()).not.toContain('Tatte');
  });

  it('logs why the source is unavailable', async () => {
    source.searchRestaurants.mockRejectedValue(new SourceUnavailableError('no connection'));

    await api.getSearchPage();

    expect(getLogEntries()[0]).toMatchObject({ level: 50, msg: 'no connection' });
  });

  it('logs the type and stack frames of an unexpected error', async () => {
    source.searchRestaurants.mockRejectedValue(new RangeError('out of range'));

    await api.getSearchPage();

    expect(getLogEntries()[0].err).toMatchObject({
      type: 'RangeError',
      stack: expect.stringContaining('logging.test.ts'),
    });
  });

  it('omits a name that an unexpected error quotes in the form of a stack frame', async () => {
    const name = 'Lunch\n    at Tatte';
    source.matchRestaurants.mockRejectedValue(new Error(`invalid name ${name}`));

    await api.postMatches([{ name }]);

    expect(getLogEntries()[0].msg).toBe('unexpected error');
    expect(api.logLines.join()).not.toContain('Tatte');
  });

  it('omits the message and properties of an unexpected error', async () => {
    const error = Object.assign(new Error('invalid id osm-node-123'), { detail: 'osm-node-123' });
    source.getRestaurants.mockRejectedValue(error);

    await api.getPlace('osm-node-123');

    expect(api.logLines.join()).not.toContain('osm-node-123');
  });
});
