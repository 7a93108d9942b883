import { coordinatesSchema, type Coordinates } from '@noshwheel/contract';

import type { ElementType, OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from './elements';
import { readPbfFile } from './readPbfFile';

export interface LocatedElement {
  type: ElementType;
  id: number;
  tags: Tags;
  /** Null when the file holds none of the element's nodes. */
  center: Coordinates | null;
}

/** Receives a description of the current step and the fraction of it that is done. */
export type ProgressListener = (step: string, fraction: number) => void;

function getMemberIds(area: OsmWay | OsmRelation, type: ElementType): number[] {
  return area.type === 'relation'
    ? area.members.filter(member => member.type === type).map(member => member.ref)
    : [];
}

function getNodeIds(area: OsmWay | OsmRelation, waysById: Map<number, OsmWay>): number[] {
  const nodeIds =
    area.type === 'way'
      ? area.refs
      : getMemberIds(area, 'way')
          .flatMap(wayId => waysById.get(wayId)?.refs ?? [])
          .concat(getMemberIds(area, 'node'));
  // A closed way lists its first node twice.
  return [...new Set(nodeIds)];
}

function locateElement({ type, id, tags = {} }: OsmElement, nodes: OsmNode[]): LocatedElement {
  // OpenStreetMap stores 7 decimals.
  const calculateMean = (axis: 'lat' | 'lon'): number =>
    Number((nodes.reduce((sum, node) => sum + node[axis], 0) / nodes.length).toFixed(7));

  const { data: center = null } = coordinatesSchema.safeParse({
    latitude: calculateMean('lat'),
    longitude: calculateMean('lon'),
  });
  return { type, id, tags, center };
}

async function readElementsById<Element extends OsmNode | OsmWay>(
  filePath: string,
  type: Element['type'],
  ids: Set<number>,
  onProgress: ProgressListener,
): Promise<Map<number, Element>> {
  const elementsById = new Map<number, Element>();
  const blocks = readPbfFile(filePath, {
    withTags: false,
    onProgress: fraction => onProgress(`reading ${type}s of ${filePath}`, fraction),
  });

  for await (const block of blocks) {
    for (const element of block) {
      if (element.type === type && ids.has(element.id)) {
        elementsById.set(element.id, element as Element);
      }
    }
    if (elementsById.size === ids.size) {
      break;
    }
  }
  return elementsById;
}

/**
 * Yields the elements whose tags match, each with its center. A file lists nodes before the ways
 * and relations that refer to them, so it is read up to three times instead of held in memory.
 */
export async function* findElements(
  filePath: string,
  matchesTags: (tags: Tags) => boolean,
  onProgress: ProgressListener,
): AsyncGenerator<LocatedElement> {
  const areas: (OsmWay | OsmRelation)[] = [];
  const blocks = readPbfFile(filePath, {
    withTags: true,
    onProgress: fraction => onProgress(`reading tags of ${filePath}`, fraction),
  });

  for await (const block of blocks) {
    for (const element of block.filter(({ tags }) => tags && matchesTags(tags))) {
      if (element.type === 'node') {
        yield locateElement(element, [element]);
      } else {
        areas.push(element);
      }
    }
  }

  const wayIds = new Set(areas.flatMap(area => getMemberIds(area, 'way')));
  const waysById = await readElementsById<OsmWay>(filePath, 'way', wayIds, onProgress);

  const nodeIds = new Set(areas.flatMap(area => getNodeIds(area, waysById)));
  const nodesById = await readElementsById<OsmNode>(filePath, 'node', nodeIds, onProgress);

  for (const area of areas) {
    const nodes = getNodeIds(area, waysById).flatMap(nodeId => nodesById.get(nodeId) ?? []);
    yield locateElement(area, nodes);
  }
}
