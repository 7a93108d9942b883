import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';

import { findElements } from './findElements';
import { encodePbfFile } from '../../../test/pbfFile';

const tags = { amenity: 'cafe' };
const CORNERS = [
  { type: 'node', id: 1, lat: 10, lon: 20 },
  { type: 'node', id: 2, lat: 10, lon: 22 },
  { type: 'node', id: 3, lat: 12, lon: 22 },
  { type: 'node', id: 20_000_000_000, lat: 12, lon: 20 },
];
const OUTLINE = { type: 'way', id: 1, refs: [1, 2, 3, 20_000_000_000, 1] };

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'noshwheel-elements-'));
});

afterAll(() => rm(directory, { recursive: true }));

async function findCenters(elements, onProgress = () => {}) {
  const filePath = path.join(directory, 'extract.osm.pbf');
  await writeFile(filePath, encodePbfFile(elements));
  const cafes = findElements(filePath, ({ amenity }) => amenity === 'cafe', onProgress);
  return (await Readable.from(cafes).toArray()).map(cafe => cafe.center);
}

describe('findElements', () => {
  it('yields only the elements whose tags match', async () => {
    const centers = await findCenters([
      { ...CORNERS[0], tags },
      { ...CORNERS[1], tags: { amenity: 'bank' } },
      CORNERS[2],
    ]);

    expect(centers).toEqual([{ latitude: 10, longitude: 20 }]);
  });

  it('locates a way at the center of its nodes', async () => {
    const centers = await findCenters([...CORNERS, { ...OUTLINE, tags }]);

    expect(centers).toEqual([{ latitude: 11, longitude: 21 }]);
  });

  it('locates a relation at the center of its ways', async () => {
    const relation = { type: 'relation', id: 1, members: [{ type: 'way', ref: 1 }], tags };

    const centers = await findCenters([...CORNERS, OUTLINE, relation]);

    expect(centers).toEqual([{ latitude: 11, longitude: 21 }]);
  });

  it('uses the remaining nodes of a way that the extract clips', async () => {
    const centers = await findCenters([...CORNERS.slice(0, 2), { ...OUTLINE, tags }]);

    expect(centers).toEqual([{ latitude: 10, longitude: 21 }]);
  });

  it.each([
    ['a way without nodes', { ...OUTLINE, tags }],
    ['a node beyond the pole', { type: 'node', id: 1, lat: 91, lon: 0, tags }],
  ])('gives %s no center', async (_title, element) => {
    expect(await findCenters([element])).toEqual([null]);
  });

  it('reports progress up to the end of the file', async () => {
    const onProgress = jest.fn();

    await findCenters(CORNERS, onProgress);

    expect(onProgress).toHaveBeenCalledWith(expect.stringContaining('extract.osm.pbf'), 1);
  });
});
