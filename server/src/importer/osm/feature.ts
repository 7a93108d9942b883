import type { Position } from '../importRecord';
import type { Tags } from '../tags/readTag';

/** A way is a line, and a terminal's closed way also a polygon. A relation is a polygon. */
export type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

export interface OsmFeature {
  type: 'node' | 'way' | 'relation';
  id: number;
  /** Null when the file has no timestamps. */
  editedAt: Date | null;
  tags: Tags;
  /** Null when osmium cannot build it, as for a way whose nodes are outside the extract. */
  geometry: Geometry | null;
}
