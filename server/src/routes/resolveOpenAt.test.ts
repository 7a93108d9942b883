import { createStubSource } from '../../test/stubSource';
import { createTestApi } from '../../test/testApi';

const FORMAT_CONSTRAINT = 'must be an ISO 8601 date and time, with any "+" encoded as %2B';
const RANGE_CONSTRAINT = 'must be from 24 hours ago to 7 days ahead';

let api;

afterEach(() => api.close());

async function getSearchBody(query, now = '2027-01-08T12:00:00-05:00') {
  api = createTestApi({ source: createStubSource(), getNow: () => new Date(now) });
  return (await api.getSearchPage(query)).json();
}

describe('openAt', () => {
  it("defaults to the present, with the center's offset", async () => {
    const body = await getSearchBody({ mode: 'zip', zip: '90210' });

    expect(body.openAt).toBe('2027-01-08T09:00:00-08:00');
  });

  it.each([
    ['2027-01-09T19:00', '2027-01-09T19:00:00-05:00'],
    ['2027-01-09T19:00:30', '2027-01-09T19:00:30-05:00'],
    ['2027-01-09T19:00Z', '2027-01-09T14:00:00-05:00'],
    ['2027-01-09T19:00:00.123Z', '2027-01-09T14:00:00-05:00'],
    ['2027-01-09T19:00:00+05:30', '2027-01-09T08:30:00-05:00'],
    ['2027-01-07T12:00', '2027-01-07T12:00:00-05:00'],
    ['2027-01-15T12:00', '2027-01-15T12:00:00-05:00'],
  ])('resolves %s in Boston to %s', async (openAt, expectedOpenAt) => {
    expect((await getSearchBody({ openAt })).openAt).toBe(expectedOpenAt);
  });

  it.each([
    ['tomorrow', FORMAT_CONSTRAINT],
    ['2027-01-09', FORMAT_CONSTRAINT],
    ['2027-02-30T19:00', FORMAT_CONSTRAINT],
    ['2027-01-09T19:00:00 05:30', FORMAT_CONSTRAINT],
    ['2027-01-07T11:59', RANGE_CONSTRAINT],
    ['2027-01-15T12:01', RANGE_CONSTRAINT],
    ['0000-01-01T00:00', RANGE_CONSTRAINT],
  ])('rejects %s, which %s', async (openAt, constraint) => {
    expect((await getSearchBody({ openAt })).error).toEqual({
      code: 'invalid_query',
      message: `openAt ${constraint}, received ${openAt}`,
    });
  });

  it('rejects a local time that a clock change skips', async () => {
    const body = await getSearchBody({ openAt: '2027-03-14T02:30' }, '2027-03-13T12:00:00Z');

    expect(body.error.message).toBe(
      'openAt must not be a time that a clock change skips in America/New_York, received 2027-03-14T02:30',
    );
  });

  it('resolves a local time that a clock change repeats to its first occurrence', async () => {
    const body = await getSearchBody({ openAt: '2027-11-07T01:30' }, '2027-11-06T12:00:00Z');

    expect(body.openAt).toBe('2027-11-07T01:30:00-04:00');
  });
});
