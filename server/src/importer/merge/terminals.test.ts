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
const GATE_RECORDS = [
  createOsmRecord(7, { name: 'Sbarro', branch: 'BOS Terminal B Gate 9' }),
  createOsmRecord(8, { name: 'Starbucks', branch: 'BOS Terminal B Gate 17' }),
];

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

    expect(await isImported(record, TERMINAL)).toBe(expected);
  });

  it('an Overture place inside it is not added', async () => {
    expect(await isImported(createOvertureRecord(), TERMINAL)).toBe(false);
  });

  it('tags that name a gate omit no restaurant outside it', async () => {
    const [record, ...taggedRecords] = [
      { name: 'Tatte' },
      { name: 'Sbarro', branch: 'Terminal B Gate 9' },
      { name: 'Starbucks', branch: 'Terminal B Gate 17' },
    ].map((tags, index) => createOsmRecord(index + 1, tags, { distanceMeters: 3_000 }));

    expect(await isImported(record, TERMINAL, ...taggedRecords)).toBe(true);
  });
});

describe('without any outline', () => {
  it('two restaurants whose tags name a gate are not imported', async () => {
    await fixture.importRecords([...GATE_RECORDS, DOWNTOWN_RECORD]);

    expect(await fixture.listProviderIds()).toEqual([DOWNTOWN_RECORD.listing.providerId]);
  });

  it.each([
    [300, {}, false],
    [300, createAddressTags(5), true],
    [500, {}, true],
  ])(
    'a restaurant %i m from two gates, with %j, is imported: %s',
    async (distanceMeters, tags, expected) => {
      const record = createOsmRecord(1, tags, { distanceMeters });

      expect(await isImported(record, ...GATE_RECORDS)).toBe(expected);
    },
  );

  it('the neighbor of a single restaurant that names a gate is imported', async () => {
    expect(await isImported(createOsmRecord(1, {}), GATE_RECORDS[0])).toBe(true);
  });
});
