import { createImportFixture } from '../../../test/importFixture';
import { createOsmRecord, createOvertureRecord } from '../../../test/importRecords';

const PHONE = '+16175550100';
const CURRENT_RECORD = createOsmRecord(1, { phone: PHONE });

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

describe('a provider id', () => {
  it.each([
    ['a duplicate absorbed it', 'osm-node-2', [[CURRENT_RECORD, createOsmRecord(2)]]],
    [
      'a mapper deleted the absorbed duplicate',
      'osm-node-2',
      [[createOsmRecord(1), createOsmRecord(2)], [CURRENT_RECORD]],
    ],
    ['a mapper redrew the restaurant', 'osm-node-2', [[createOsmRecord(2)], [CURRENT_RECORD]]],
    [
      'a mapper redrew the restaurant twice',
      'osm-node-3',
      [[createOsmRecord(3)], [createOsmRecord(2)], [CURRENT_RECORD]],
    ],
    [
      'OpenStreetMap gained an addition',
      'overture-a',
      [[createOvertureRecord()], [CURRENT_RECORD, createOvertureRecord()]],
    ],
    [
      'OpenStreetMap gained an addition that Overture lost',
      'overture-a',
      [[createOvertureRecord()], [CURRENT_RECORD]],
    ],
    [
      'a mapper moved its name to a new element',
      'osm-node-2',
      [[createOsmRecord(2)], [CURRENT_RECORD, createOsmRecord(2, { name: '' })]],
    ],
    [
      'OpenStreetMap gained an addition under another name',
      'overture-a',
      [
        [createOvertureRecord({ phones: [PHONE] })],
        [
          createOsmRecord(1, { name: 'Delfina', phone: PHONE }),
          createOvertureRecord({ phones: [PHONE] }),
        ],
      ],
    ],
  ])('still resolves after %s', async (_title, providerId, imports) => {
    for (const records of imports) {
      await fixture.importRecords(records);
    }

    expect(await fixture.getRestaurant(providerId)).toMatchObject({ providerId, phone: PHONE });
  });

  it('resolves to its own restaurant again when that is no longer a duplicate', async () => {
    await fixture.importRecords([CURRENT_RECORD, createOsmRecord(2)]);

    await fixture.importRecords([CURRENT_RECORD, createOsmRecord(2, { name: 'Delfina' })]);

    expect((await fixture.getRestaurant('osm-node-2')).name).toBe('Delfina');
  });

  it('does not resolve to the next tenant', async () => {
    await fixture.importRecords([createOsmRecord(2, { name: 'Delfina' })]);

    await fixture.importRecords([CURRENT_RECORD]);

    expect(await fixture.getRestaurant('osm-node-2')).toBeUndefined();
  });
});
