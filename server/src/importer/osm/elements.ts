export type Tags = Partial<Record<string, string>>;
export type ElementType = 'node' | 'way' | 'relation';

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: ElementType; ref: number }[];
  tags?: Tags;
}

/** An element as osm-pbf-parser-node emits it. */
export type OsmElement = OsmNode | OsmWay | OsmRelation;
