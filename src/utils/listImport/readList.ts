import {
  type ImportedPlace,
  type ImportFailure,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_PLACE_COUNT,
  MAX_LINE_LENGTH,
  normalizePlace,
  type RawPlace,
} from './importedPlace';
import { parseSpreadsheet } from './parseSpreadsheet';
import { readGeoJson } from './readGeoJson';
import { isMarkdownRow, readMarkdown } from './readMarkdown';
import { type ColumnOption, getNameColumnOptions, readTable } from './readTable';
import { readText } from './readText';
import { readXml } from './readXml';
import { isShareHeading } from '../lists/shareText';
import { countUtf8Bytes } from '../text/utf8';

/** A place with its address, notes, link and blank line takes fewer than 10. */
const MAX_LINE_COUNT = 10 * MAX_IMPORT_PLACE_COUNT;

const LINE_BREAK = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;
const CODE_FENCE = /^```\w*$/gm;
const JSON_START = /^(\{\s*["}]|\[\s*[{"])/;
const XML_START = /^<([?!]|(\w+:)?(kml|gpx|html)\b)/i;
const DOCUMENT_START = /^(%PDF-|\{\\rtf)/;

/** The user's answer when a spreadsheet's name column is unclear. `all` reads it as a message. */
export type NameColumn = number | 'all';

export type ListReading =
  | { status: 'success'; places: ImportedPlace[] }
  | { status: 'needsNameColumn'; columns: ColumnOption[] }
  | { status: 'failure'; failure: ImportFailure };

function createReading(places: RawPlace[] | ImportFailure): ListReading {
  if (typeof places === 'string') {
    return { status: 'failure', failure: places };
  }
  if (places.length === 0) {
    return createReading('noPlaces');
  }
  if (places.length > MAX_IMPORT_PLACE_COUNT) {
    return createReading('tooManyPlaces');
  }
  if (places.every(place => place.nonPlaceKind === 'namelessLink')) {
    return createReading('namelessLink');
  }
  return { status: 'success', places: places.map(normalizePlace) };
}

function readLines(lines: string[], nameColumn: NameColumn | undefined): ListReading {
  if (lines.length > MAX_LINE_COUNT) {
    return createReading('tooManyPlaces');
  }
  if (lines.some(line => line.length > MAX_LINE_LENGTH)) {
    return createReading('lineTooLong');
  }
  if (nameColumn === 'all' || lines.some(isShareHeading)) {
    return createReading(readText(lines));
  }

  const table = lines.some(isMarkdownRow) ? null : parseSpreadsheet(lines);
  if (table === null || table === 'unclosedQuote') {
    return createReading(table ?? readMarkdown(lines));
  }
  if (table.rows.length > MAX_IMPORT_PLACE_COUNT) {
    return createReading('tooManyPlaces');
  }
  const columns = nameColumn === undefined ? getNameColumnOptions(table) : [];
  return columns.length > 0
    ? { status: 'needsNameColumn', columns }
    : createReading(readTable(table, nameColumn));
}

/** Reads pasted text or the text of a file. Only the content decides the format. */
export function readList(text: string, nameColumn?: NameColumn): ListReading {
  if (text.length > MAX_IMPORT_BYTE_COUNT || countUtf8Bytes(text) > MAX_IMPORT_BYTE_COUNT) {
    return createReading('tooLarge');
  }
  const source = text.replace(CODE_FENCE, '');
  const content = source.trim();
  if (content === '') {
    return createReading('empty');
  }
  if (content.includes('\0') || DOCUMENT_START.test(content)) {
    return createReading('binary');
  }
  if (JSON_START.test(content)) {
    return createReading(readGeoJson(content));
  }
  if (XML_START.test(content)) {
    return createReading(readXml(content));
  }
  // Not `content`: a tab at either end delimits an empty cell.
  return readLines(source.split(LINE_BREAK, MAX_LINE_COUNT + 1), nameColumn);
}
