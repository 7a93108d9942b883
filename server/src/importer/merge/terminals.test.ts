import { getPointNorthOfBoston } from '../../../test/catalogFixtures';
import { createImportFixture } from '../../../test/importFixture';
import {
  convertFeature,
  createAddressTags,
  createOsmRecord,
  createOvertureRecord,
} from '../../../test/importRecords';

/** Returns a rectangle that spans the two distances north of Boston. */
function createRing(southMeters, northMeters) {
  const { latitude: south, longitude } = getPointNorthOfBoston(southMeters);
  const { latitude: north } = getPointNorthOfBoston(northMeters);
  const [west, east] = [longitude - 0.001, longitude + 0.001];
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

const [TERMINAL] = convertFeature({
  tags: { aeroway: 'terminal' },
  geometry: { type: 'MultiPolygon', coordinates: [[createRing(-50, 200), createRing(140, 160)]] },
});
const DOWNTOWN_RECORD = createOsmRecord(9, {}, { distanceMeters: 5_000 });
const GATE_RECORD = createOsmRecord(8, { name: 'Starbucks', branch: 'BOS Terminal B Gate 17' });

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

async function isImported(record, ...otherRecords) {
  await fixture.importRecords([record, ...otherRecords, DOWNTOWN_RECORD]);
  return (await fixture.listProviderIds()).includes(record.listing.providerId);
}

describe('with the outline of an airport terminal', () => {
  it.each([
    ['inside it', 0, false],
    ['in its hole', 150, true],
    ['beside it', 210, true],
  ])('a restaurant %s (%i m) is imported: %s', async (_title, distanceMeters, expected) => {
    const record = createOsmRecord(1, {}, { distanceMeters });

    expect(await isImported(record, TERMINAL, GATE_RECORD)).toBe(expected);
  });

  it('an Overture place inside it is not added', async () => {
    expect(await isImported(createOvertureRecord(), TERMINAL)).toBe(false);
  });
});

describe('without an outline', () => {
  it.each([
    [{ branch: 'BOS Terminal B Gate 17' }, false],
    [{ branch: 'SDF POST Security' }, false],
    [{ website: 'https://example.com/logan-airport-terminal-e-447' }, false],
    [{ branch: 'South Station Bus Terminal Gate 3' }, true],
    [{ 'addr:street': 'Terminal Drive' }, true],
  ])('a restaurant with %j is imported: %s', async (tags, expected) => {
    expect(await isImported(createOsmRecord(1, tags))).toBe(expected);
  });

  it.each([
    [300, {}, false],
    [300, createAddressTags(5), true],
    [500, {}, true],
  ])(
    'a restaurant %i m from a gate, with %j, is imported: %s',
    async (distanceMeters, tags, expected) => {
      const record = createOsmRecord(1, tags, { distanceMeters });

      expect(await isImported(record, GATE_RECORD)).toBe(expected);
    },
  );
});
