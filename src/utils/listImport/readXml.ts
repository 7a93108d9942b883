import { Parser } from 'saxen';

import {
  type ImportFailure,
  MAX_IMPORT_PLACE_COUNT,
  parseCoordinates,
  type RawPlace,
} from './importedPlace';

/** A KML `Placemark` or a GPX `wpt`. */
interface PlaceElement {
  attributes: Record<string, string>;
  /** By the names of a descendant's parent and of itself, such as `Point/coordinates`. */
  texts: Map<string, string>;
}

interface MapDocument {
  elementNames: Set<string>;
  placeElements: PlaceElement[];
}

function isPlaceElement(name: string | undefined): boolean {
  return name === 'Placemark' || name === 'wpt';
}

/** The parser expands no custom entity and loads no external one. */
function parseMapDocument(xml: string): MapDocument {
  const document: MapDocument = { elementNames: new Set(), placeElements: [] };
  const openNames: string[] = [];
  let openPlace: PlaceElement | null = null;

  function appendText(text: string): void {
    const path = openNames.slice(-2).join('/');
    openPlace?.texts.set(path, (openPlace.texts.get(path) ?? '') + text);
  }

  const parser = new Parser();
  parser.on('openTag', (prefixedName, getAttributes) => {
    const name = prefixedName.slice(prefixedName.indexOf(':') + 1);
    openNames.push(name);
    document.elementNames.add(name);
    if (isPlaceElement(name)) {
      openPlace = { attributes: getAttributes(), texts: new Map() };
      document.placeElements.push(openPlace);
    }
  });
  parser.on('closeTag', () => {
    if (isPlaceElement(openNames.pop())) {
      openPlace = null;
    }
  });
  parser.on('text', (text, decodeEntities) => appendText(decodeEntities(text)));
  parser.on('cdata', appendText);
  parser.parse(xml);
  return document;
}

/** A whole web page is a tool's output, not a note. */
function stripHtml(html: string): string {
  if (/<(!doctype|html|script|style)\b/i.test(html)) {
    return '';
  }
  return html
    .replace(/<(br|\/p|\/div|\/tr)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>|&nbsp;/gi, ' ')
    .replace(/&amp;/g, '&');
}

function readPlacemark({ texts }: PlaceElement): RawPlace {
  const [, longitude, latitude] =
    /^\s*([^,]+),\s*([^,\s]+)/.exec(texts.get('Point/coordinates') ?? '') ?? [];
  return {
    name: texts.get('Placemark/name'),
    address: texts.get('Placemark/address'),
    notes: stripHtml(texts.get('Placemark/description') ?? ''),
    coordinates: parseCoordinates(latitude, longitude),
  };
}

function readWaypoint({ attributes, texts }: PlaceElement): RawPlace {
  return {
    name: texts.get('wpt/name'),
    notes: stripHtml(texts.get('wpt/desc') ?? texts.get('wpt/cmt') ?? ''),
    coordinates: parseCoordinates(attributes.lat, attributes.lon),
  };
}

/** Reads KML and GPX. */
export function readXml(xml: string): RawPlace[] | ImportFailure {
  let document: MapDocument;
  try {
    document = parseMapDocument(xml);
  } catch {
    return 'malformed';
  }
  const { elementNames, placeElements } = document;
  if (!elementNames.has('kml') && !elementNames.has('gpx')) {
    return 'unsupportedFormat';
  }
  if (placeElements.length > MAX_IMPORT_PLACE_COUNT) {
    return 'tooManyPlaces';
  }
  if (placeElements.length === 0 && elementNames.has('NetworkLink')) {
    return 'networkLink';
  }
  return placeElements.map(elementNames.has('kml') ? readPlacemark : readWaypoint);
}
