import { parseCoordinates, type RawPlace } from './importedPlace';
import { mergeLink } from './readLink';
import { type ColumnRole, getColumnRoles, type TableRow } from './tableColumns';
import { TEXT_RULES } from './textRules';
import { hasLetterOrDigit, joinParts } from '../text/text';

const MAX_OFFERED_COLUMN_COUNT = 30;
const EXAMPLE_CELL_COUNT = 3;

export interface Table {
  /** Empty for a table without one. */
  header: TableRow;
  rows: TableRow[];
}

export interface ColumnOption {
  index: number;
  /** The column's first cells, including its header. */
  examples: string[];
}

/** Returns the columns that could hold the names, or none when the name column is clear. */
export function getNameColumnOptions({ header, rows }: Table): ColumnOption[] {
  const roles = getColumnRoles(header, rows);
  if (roles.includes('name')) {
    return [];
  }
  const firstRows = [header, ...rows.slice(0, EXAMPLE_CELL_COUNT)];
  return roles
    .map((_, index) => ({ index, examples: firstRows.flatMap(row => row[index] || []) }))
    .filter(({ index, examples }) => roles[index] !== 'other' && examples.some(hasLetterOrDigit))
    .slice(0, MAX_OFFERED_COLUMN_COUNT);
}

function readRow(row: TableRow, roles: ColumnRole[], nameIndex: number): RawPlace {
  function getCells(role: ColumnRole): string[] {
    return row.filter((_, index) => roles[index] === role && index !== nameIndex);
  }

  const name = row[nameIndex] ?? '';
  const place: RawPlace = {
    name,
    nonPlaceKind: TEXT_RULES.total.test(name) ? 'sentence' : null,
    category: getCells('category')[0],
    address: joinParts(getCells('address'), ', '),
    notes: joinParts(getCells('notes'), '\n'),
    coordinates: parseCoordinates(getCells('latitude')[0], getCells('longitude')[0]),
  };
  return getCells('link').reduce(mergeLink, place);
}

/** Without `nameColumnIndex` or a clear name column, the first column of text holds the names. */
export function readTable({ header, rows }: Table, nameColumnIndex?: number): RawPlace[] {
  const roles = getColumnRoles(header, rows);
  const nameIndex = nameColumnIndex ?? roles.indexOf(roles.includes('name') ? 'name' : 'text');
  return rows
    .filter(row => header.length === 0 || row[nameIndex] !== header[nameIndex])
    .map(row => readRow(row, roles, nameIndex));
}
