import {
  CATALOG_CONTEXT,
  createCatalogCriteria,
  createListing,
  createDailySchedule,
} from '../../../test/catalogFixtures';
import { createTestCatalog } from '../../../test/testCatalog';
import { evaluateSchedule } from '../../openingHours/evaluateSchedule';

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog();
});

afterAll(() => catalog.drop());

const createContext = timestamp => ({ now: new Date(timestamp), clientKey: 'client' });

async function searchNames(timestamp, criteria = {}) {
  const page = await catalog.source.searchRestaurants(
    createCatalogCriteria({ openAt: new Date(timestamp), ...criteria }),
    CATALOG_CONTEXT,
  );
  return page.results.map(result => result.name).sort();
}

async function getRestaurant(providerId, context) {
  const { results } = await catalog.source.getRestaurants([providerId], context);
  return results[0];
}

const createLocalRange = (start, end) => ({
  startMinute: Date.parse(`${start}Z`) / 60_000,
  endMinute: Date.parse(`${end}Z`) / 60_000,
});

describe('weekly hours', () => {
  const lunch = createListing({ name: 'Lunch', schedule: createDailySchedule(11, 15) });

  beforeAll(() =>
    catalog.seed([
      lunch,
      createListing({ name: 'Late', schedule: createDailySchedule(18, 26) }),
      createListing({
        name: 'Never',
        schedule: { openRanges: [], unknownRanges: [], datedPeriod: null },
      }),
      createListing({ name: 'Unknown', schedule: null }),
    ]),
  );

  it.each([
    ['2027-01-08T10:59:59-05:00', []],
    ['2027-01-08T11:00:00-05:00', ['Lunch']],
    ['2027-01-08T15:00:00-05:00', []],
    ['2027-01-09T00:30:00-05:00', ['Late']],
    ['2027-01-11T01:59:59-05:00', ['Late']],
    ['2027-07-09T11:00:00-04:00', ['Lunch']],
  ])('at %s finds %j', async (timestamp, expectedNames) => {
    expect(await searchNames(timestamp)).toEqual(expectedNames);
  });

  it('adds unknown hours but no closed restaurant with includeUnknownHours', async () => {
    const names = await searchNames('2027-01-08T12:00:00-05:00', { includeUnknownHours: true });

    expect(names).toEqual(['Lunch', 'Unknown']);
  });

  it('reports isClosed for the present, not for openAt', async () => {
    const criteria = createCatalogCriteria({ openAt: new Date('2027-01-08T19:00:00-05:00') });

    const { results } = await catalog.source.searchRestaurants(criteria, CATALOG_CONTEXT);

    expect(results).toMatchObject([{ name: 'Late', isClosed: true }]);
  });

  it('gets a closed restaurant with its next opening time', async () => {
    const context = createContext('2027-01-08T21:40:00-05:00');

    const restaurant = await getRestaurant(lunch.providerId, context);

    expect(restaurant.isClosed).toBe(true);
    expect(restaurant.openIntervals[0].opensAt).toBe('2027-01-09T11:00:00-05:00');
  });
});

describe('dated hours', () => {
  const seasonal = createListing({
    name: 'Seasonal',
    schedule: {
      openRanges: [createLocalRange('2027-01-08T11:00', '2027-01-08T15:00')],
      unknownRanges: [],
      datedPeriod: createLocalRange('2027-01-01T00:00', '2027-02-01T00:00'),
    },
  });

  beforeAll(() => catalog.seed([seasonal]));

  it.each([
    ['open on a listed date', '2027-01-08', false, ['Seasonal']],
    ['closed a week later', '2027-01-15', true, []],
    ['hidden after the period', '2027-02-05', false, []],
    ['included as unknown after the period', '2027-02-05', true, ['Seasonal']],
  ])('is %s', async (_title, date, includeUnknownHours, expectedNames) => {
    const names = await searchNames(`${date}T12:00:00-05:00`, { includeUnknownHours });

    expect(names).toEqual(expectedNames);
  });

  it('has null openIntervals after the period', async () => {
    const restaurant = await getRestaurant(seasonal.providerId, createContext('2027-02-05'));

    expect(restaurant).toMatchObject({ isClosed: false, openIntervals: null });
  });
});

describe('dated hours that span the window', () => {
  it('serves the intervals of the whole stored schedule', async () => {
    const year = createLocalRange('2027-01-01T00:00', '2028-01-01T00:00');
    const schedule = { openRanges: [year], unknownRanges: [], datedPeriod: year };
    const restaurant = createListing({ schedule });
    const context = createContext('2027-03-06T23:59:00-05:00');
    await catalog.seed([restaurant]);

    expect(await getRestaurant(restaurant.providerId, context)).toMatchObject(
      evaluateSchedule(schedule, restaurant.timeZone, context.now),
    );
  });
});

describe('time zones', () => {
  it('evaluates each restaurant of one search in its own time zone', async () => {
    const schedule = createDailySchedule(11, 15);
    await catalog.seed([
      createListing({ name: 'Eastern', timeZone: 'America/New_York', schedule }),
      createListing({ name: 'Central', timeZone: 'America/Chicago', schedule }),
    ]);

    expect(await searchNames('2027-01-08T15:30:00-05:00')).toEqual(['Central']);
  });

  it('uses the local weekday', async () => {
    const schedule = {
      openRanges: [{ startMinute: 0, endMinute: 1_440 }],
      unknownRanges: [],
      datedPeriod: null,
    };
    await catalog.seed([
      createListing({ name: 'Monday', timeZone: 'Pacific/Guam', schedule }),
      createListing({ name: 'Still Sunday', timeZone: 'Pacific/Honolulu', schedule }),
    ]);

    expect(await searchNames('2027-01-10T20:00:00Z')).toEqual(['Monday']);
  });

  it.each([
    ['America/New_York', '2027-03-14T07:00:00Z'],
    ['America/New_York', '2027-11-07T06:00:00Z'],
    ['America/St_Johns', '2027-11-07T04:30:00Z'],
    ['Europe/Berlin', '2027-10-31T01:00:00Z'],
  ])('agrees with isClosed around the clock change in %s at %s', async (timeZone, changeAt) => {
    const restaurants = [1, 1.5, 2, 2.5, 3]
      .flatMap(hour => [createDailySchedule(18, 24 + hour), createDailySchedule(hour, 12)])
      .map(schedule => createListing({ timeZone, schedule }));
    await catalog.seed(restaurants);

    for (let minute = -90; minute <= 90; minute += 10) {
      const now = new Date(Date.parse(changeAt) + minute * 60_000);
      const expectedNames = restaurants
        .filter(({ schedule }) => !evaluateSchedule(schedule, timeZone, now).isClosed)
        .map(({ name }) => name);

      expect(await searchNames(now)).toEqual(expectedNames.sort());
    }
  });
});
