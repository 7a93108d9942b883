import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { OsmElement, OsmNode, Tags } from '../src/importer/osm/elements';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };
const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (pbf: Pbf) => void): Buffer {
  const pbf = new Pbf();
  writeFields(pbf);
  return Buffer.from(pbf.finish());
}

function encodeDeltas(ids: number[]): number[] {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function encodeElement(element: OsmElement, addString: (text: string) => number): Buffer {
  return encodeMessage(pbf => {
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(addString));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(addString));
    if (element.type === 'node') {
      pbf.writeSVarintField(1, element.id);
      pbf.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
      pbf.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
    } else if (element.type === 'way') {
      pbf.writeVarintField(1, element.id);
      pbf.writePackedSVarint(8, encodeDeltas(element.refs));
    } else {
      const roles = element.members.map(() => addString('outer'));
      const memberTypes = element.members.map(member => MEMBER_TYPES[member.type]);
      pbf.writeVarintField(1, element.id);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, encodeDeltas(element.members.map(member => member.ref)));
      pbf.writePackedVarint(10, memberTypes);
    }
  });
}

function encodeBlock(element: OsmElement): Buffer {
  const strings = [''];
  const message = encodeElement(element, text => strings.push(text) - 1);
  const group = encodeMessage(pbf => pbf.writeBytesField(GROUP_FIELDS[element.type], message));
  const stringTable = encodeMessage(pbf => strings.forEach(text => pbf.writeStringField(1, text)));
  return encodeMessage(pbf => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
}

function encodeBlob(type: string, block: Buffer): Buffer {
  const blob = encodeMessage(pbf => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = encodeMessage(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Encodes an .osm.pbf file with one block for each element. */
export function encodePbfFile(elements: OsmElement[]): Buffer {
  const headerBlock = encodeMessage(pbf => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeBlob('OSMHeader', headerBlock),
    ...elements.map(element => encodeBlob('OSMData', encodeBlock(element))),
  ]);
}

/** Creates a named restaurant node in Boston. */
export function createRestaurantNode(id: number, tags: Tags = {}): OsmNode {
  return {
    type: 'node',
    id,
    lat: 42.3576,
    lon: -71.0684,
    tags: { amenity: 'restaurant', name: `Restaurant ${id}`, ...tags },
  };
}
