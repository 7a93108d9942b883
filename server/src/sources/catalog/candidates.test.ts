import {
  CATALOG_CONTEXT,
  createCatalogCriteria,
  createDailySchedule,
  createListingAtDistance,
} from '../../../test/catalogFixtures';
import { createTestCatalog } from '../../../test/testCatalog';
import { getScheduleState } from '../../openingHours/evaluateSchedule';
import { createWeeklySchedule } from '../../openingHours/schedule';

let catalog;

beforeAll(async () => {
  catalog = await createTestCatalog();
});

afterAll(() => catalog.drop());

const findCandidates = criteria =>
  catalog.source.findCandidates(createCatalogCriteria(criteria), CATALOG_CONTEXT);
const findDistances = async criteria =>
  (await findCandidates(criteria)).map(result => result.distanceMeters);

it('returns the nearest 50', async () => {
  const distances = Array.from({ length: 60 }, (_, index) => index * 10);
  await catalog.seed(distances.toReversed().map(distance => createListingAtDistance(distance)));

  expect(await findDistances()).toEqual(distances.slice(0, 50));
});

it('omits a restaurant that closes within 45 minutes', async () => {
  await catalog.seed([
    createListingAtDistance(100, { schedule: createDailySchedule(7, 12.5) }),
    createListingAtDistance(200, { schedule: createDailySchedule(7, 12.75) }),
  ]);

  expect(await findDistances()).toEqual([200]);
});

it('omits an unconfirmed restaurant', async () => {
  await catalog.seed([
    createListingAtDistance(100, { isUnconfirmed: true }),
    createListingAtDistance(200),
  ]);

  expect(await findDistances()).toEqual([200]);
});

it('keeps only the nearest open branch of a brand', async () => {
  await catalog.seed([
    createListingAtDistance(100, { brand: 'Subway', schedule: createDailySchedule(17, 22) }),
    createListingAtDistance(200, { brand: 'Subway' }),
    createListingAtDistance(300, { brand: 'Subway' }),
  ]);

  expect(await findDistances()).toEqual([200]);
});

it('finds a restaurant beyond 1,000 with one name', async () => {
  const branches = Array.from({ length: 1_000 }, (_, index) =>
    createListingAtDistance(index, { name: 'Subway' }),
  );
  await catalog.seed([...branches, createListingAtDistance(2_000)]);

  expect(await findDistances()).toEqual([0, 2_000]);
});

describe('around the end of a week', () => {
  const SUNDAY_EVENING = Date.parse('2027-01-10T20:00:00-05:00');
  const LOCAL_MONDAY = Date.parse('2027-01-11T00:00Z') / 60_000;
  const createRange = (origin, startHour, endHour) => ({
    startMinute: origin + startHour * 60,
    endMinute: origin + endHour * 60,
  });

  const listings = Object.entries({
    unlisted: null,
    'until midnight': createDailySchedule(18, 24),
    overnight: createWeeklySchedule(() => [createRange(0, 22, 26)]),
    'open end': { ...createDailySchedule(21, 24), unknownRanges: [createRange(0, 0, 2)] },
    dated: {
      openRanges: [createRange(LOCAL_MONDAY, -2, 0), createRange(LOCAL_MONDAY, 2, 3)],
      unknownRanges: [createRange(LOCAL_MONDAY, 0, 1)],
      datedPeriod: createRange(LOCAL_MONDAY, -3, 3),
    },
  }).map(([name, schedule], index) => createListingAtDistance(index, { name, schedule }));

  it.each([
    [false, ['open']],
    [true, ['open', 'unknown']],
  ])(
    'agrees with getScheduleState when includeUnknownHours is %s',
    async (includeUnknownHours, states) => {
      await catalog.seed(listings);

      for (let minute = 0; minute <= 8 * 60; minute += 15) {
        const openAt = new Date(SUNDAY_EVENING + minute * 60_000);
        const expectedNames = listings
          .filter(({ schedule, timeZone }) =>
            states.includes(getScheduleState(schedule, timeZone, openAt, 45)),
          )
          .map(({ name }) => name);

        const results = await findCandidates({ openAt, includeUnknownHours });

        expect(results.map(({ name }) => name)).toEqual(expectedNames);
      }
    },
  );
});
