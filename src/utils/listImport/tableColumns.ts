import { TEXT_RULES } from './textRules';
import { getNameKey } from '../text/nameMatching';
import { hasLetterOrDigit } from '../text/text';

export type TableRow = string[];

/** Each pattern matches the name key of a header cell. */
const HEADER_PATTERNS = {
  name: /^(((restaurant|business|place|venue|location) ?)?(name|title)|restaurante?s?|place|venue|titel|titre|titulo|titolo|nom(e|bre)?|naam)$/,
  category: /^(category|cuisines?|(cuisine |food )?type)$/,
  address: /^((full |street )?address?( ?1)?|adresse|direccion|street|city|state|zip( ?code)?)$/,
  notes: /^(notes?|notas?|notiz|comments?|kommentar|commentaire|comentario|description)$/,
  link: /^((google )?maps?|((google )?maps? )?(url|link))$/,
  latitude: /^lat(itude)?$/,
  longitude: /^(lon|lng|long|longitude)$/,
};
type HeaderRole = keyof typeof HEADER_PATTERNS;

/** A `text` column could hold the names. */
export type ColumnRole = HeaderRole | 'text' | 'other';

const SAMPLE_ROW_COUNT = 20;
const MAX_HEADER_LENGTH = 40;
const LINK_CELL = /^(https?:\/\/|www\.|geo:)/;
/** Numbers, dates, prices, phone numbers and flags. */
const VALUE_CELL = /^([-+\d\s.,:/()$#%]+|x|y|n|yes|no|true|false)$/i;

export function getHeaderRole(cell: string): HeaderRole | undefined {
  const key = getNameKey(cell.slice(0, MAX_HEADER_LENGTH).replace(/[_*:]/g, ' '));
  return (Object.keys(HEADER_PATTERNS) as HeaderRole[]).find(role =>
    HEADER_PATTERNS[role].test(key),
  );
}

function getCellRole(cell: string): ColumnRole {
  if (LINK_CELL.test(cell)) {
    return 'link';
  }
  if (VALUE_CELL.test(cell) || !hasLetterOrDigit(cell)) {
    return 'other';
  }
  return TEXT_RULES.addressLine.test(cell) ? 'address' : 'text';
}

/** Returns the role that most of the column's first cells have. */
function getContentRole(rows: TableRow[], columnIndex: number): ColumnRole {
  const cells = rows.slice(0, SAMPLE_ROW_COUNT).flatMap(row => row[columnIndex] || []);
  const roles = cells.map(getCellRole);
  const majorityRole = roles.find(
    role => roles.filter(otherRole => otherRole === role).length > roles.length / 2,
  );
  return majorityRole ?? (roles.length > 0 ? 'text' : 'other');
}

/** In any language, a header has a word above a column of numbers or links. */
export function startsWithHeader([firstRow = [], ...rows]: TableRow[]): boolean {
  const hasWordAboveValues = firstRow.some(
    (cell, index) =>
      cell !== '' && rows[0]?.[index] && ['link', 'other'].includes(getContentRole(rows, index)),
  );
  const hasOnlyWords = firstRow.every(cell => !/\d/.test(cell) && !LINK_CELL.test(cell));
  return hasOnlyWords && (hasWordAboveValues || firstRow.some(getHeaderRole));
}

/** At most one column gets the role `name`. None does when the choice is unclear. */
export function getColumnRoles(header: TableRow, rows: TableRow[]): ColumnRole[] {
  const columnCount = Math.max(header.length, rows[0]?.length ?? 0);
  const roles = Array.from(
    { length: columnCount },
    (_, index) => getHeaderRole(header[index] ?? '') ?? getContentRole(rows, index),
  );

  const candidateRole = roles.includes('name') ? 'name' : 'text';
  const nameIndex = roles.indexOf(candidateRole);
  const isOnlyCandidate = nameIndex === roles.lastIndexOf(candidateRole);
  const isNumbered = header.length === 0 && nameIndex === 1 && /^1\.?$/.test(rows[0]?.[0] ?? '');
  const isBeforeAddress = header.length === 0 && roles[nameIndex + 1] === 'address';
  // Google Takeout translates the other headers of `Title,Note,URL`.
  if (candidateRole === 'text' && header[2] === 'URL' && header.length <= 5) {
    return ['name', 'notes', ...roles.slice(2)];
  }

  const isClear = isOnlyCandidate || isNumbered || isBeforeAddress;
  return roles.map((role, index) => {
    if (isClear && index === nameIndex) {
      return 'name';
    }
    return role === 'name' ? 'text' : role;
  });
}
