import path from 'node:path';
import { Readable } from 'node:stream';

import { readOverturePlaces } from './readOverturePlaces';
import { createImportFixture } from '../../../test/importFixture';
import { createOverturePlace } from '../../../test/importRecords';
import { writeOvertureFile } from '../../../test/overtureFile';

const ROW_GROUP_SIZE = 3;

let fixture;

beforeEach(async () => {
  fixture = await createImportFixture();
});

afterEach(() => fixture.remove());

function readPlaces(places, columns) {
  const filePath = path.join(fixture.directory, 'places.parquet');
  writeOvertureFile(filePath, places, { columns, rowGroupSize: ROW_GROUP_SIZE });
  return Readable.from(readOverturePlaces(filePath)).toArray();
}

describe('readOverturePlaces', () => {
  it('reads the nested columns and the geometry', async () => {
    const place = createOverturePlace({ phones: ['+16175550100'] });

    expect(await readPlaces([place])).toMatchObject([place]);
  });

  it('yields only food and drink places, from every row group', async () => {
    const shops = Array(ROW_GROUP_SIZE).fill(
      createOverturePlace({ taxonomy: { hierarchy: ['shopping'] } }),
    );
    const [first, last] = ['first', 'last'].map(id => createOverturePlace({ id }));

    const places = await readPlaces([
      first,
      ...shops,
      createOverturePlace({ taxonomy: null }),
      last,
    ]);

    expect(places.map(place => place.id)).toEqual(['first', 'last']);
  });

  it('names the columns that a file lacks', async () => {
    const reading = readPlaces([createOverturePlace()], ['id', 'geometry', 'names']);

    await expect(reading).rejects.toThrow(
      'lacks these columns of Overture places: brand, taxonomy',
    );
  });
});
