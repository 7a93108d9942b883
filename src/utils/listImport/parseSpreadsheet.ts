import { parse, type ParseResult } from 'papaparse';

import type { Table } from './readTable';
import { getHeaderRole, startsWithHeader, type TableRow } from './tableColumns';
import { TEXT_RULES } from './textRules';

const DELIMITERS = ['\t', ';', ','];
/** The parser reads a quote as opening a field only directly after the delimiter. */
const SPACED_OPENING_QUOTE = /([\t;,]) +"(?!")/g;

const SAMPLE_LINE_COUNT = 30;
/** A title or a description can precede the header. */
const MAX_HEADER_INDEX = 5;
const MIN_FULL_ROW_SHARE = 0.8;

interface Layout {
  delimiter: string;
  columnCount: number;
  /** The index of the header, or of the first record in a table without one. */
  startIndex: number;
}

function parseRows(text: string, delimiter: string): ParseResult {
  const csv = text.replace(SPACED_OPENING_QUOTE, '$1"');
  const { data, errors } = parse(csv, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
  return { data: data.map(row => row.map(cell => cell.trim())), errors };
}

function hasNameHeader(row: TableRow): boolean {
  const cells = row.filter(Boolean);
  const hasNumber = cells.some(cell => /^[-\d]/.test(cell));
  const knownCount = cells.filter(getHeaderRole).length;
  const hasName = cells.some(cell => getHeaderRole(cell) === 'name');
  return cells.length > 1 && hasName && (knownCount > 1 || !hasNumber);
}

/** Whether the text rules explain a line's commas, as in `• Eat, Drink` or `Pho 88, 5 Elm St`. */
function isMessageLine(line: string, delimiter: string): boolean {
  const { marker, sender, note, link, address } = TEXT_RULES;
  const firstCell = line.slice(0, line.indexOf(delimiter));
  const isQuotedOrNumeric = line.includes('"') || /^-?[\d.]+$/.test(firstCell);
  return (
    !isQuotedOrNumeric &&
    ([marker, note, link].some(pattern => firstCell.search(pattern) >= 0) ||
      [sender, address].some(pattern => pattern.test(line)))
  );
}

function isMessage(sample: string, delimiter: string): boolean {
  const lines = sample.split('\n').filter(line => line.includes(delimiter));
  const messageLines = lines.filter(line => isMessageLine(line, delimiter));
  return delimiter !== '\t' && messageLines.length >= lines.length / 2;
}

function detectLayout(sample: string, delimiter: string): Layout | null {
  const rows = parseRows(sample, delimiter).data;
  const startIndex = rows.findIndex(row => row.filter(Boolean).length > 1);
  const headerIndex = rows.slice(0, MAX_HEADER_INDEX + 1).findIndex(hasNameHeader);
  const firstRow = rows[startIndex];
  const header = rows[headerIndex];
  // Below a row of the same width, a cell such as "Restaurant" is a value.
  if (header && (header === firstRow || header.length !== firstRow?.filter(Boolean).length)) {
    return { delimiter, columnCount: header.length, startIndex: headerIndex };
  }
  if (!firstRow || isMessage(sample, delimiter)) {
    return null;
  }
  const fullRowCount = rows.filter(row => row.length === firstRow.length).length;
  const isTable =
    fullRowCount >= (rows.length - startIndex) * MIN_FULL_ROW_SHARE &&
    fullRowCount > startIndex &&
    (fullRowCount > 1 || delimiter === '\t');
  return isTable ? { delimiter, columnCount: firstRow.length, startIndex } : null;
}

/** Returns null when `lines` are not rows of two or more delimited columns. */
export function parseSpreadsheet(lines: string[]): Table | 'unclosedQuote' | null {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).join('\n');
  const [layout] = DELIMITERS.flatMap(delimiter => detectLayout(sample, delimiter) ?? []).sort(
    (a, b) => b.columnCount - a.columnCount,
  );
  if (!layout) {
    return null;
  }
  const { data, errors } = parseRows(lines.join('\n'), layout.delimiter);
  if (errors.some(error => error.type === 'Quotes')) {
    return 'unclosedQuote';
  }
  const rows = data.slice(layout.startIndex);
  const [firstRow = [], secondRow = []] = rows;
  const hasRepeatedCell = firstRow.some((cell, index) => cell !== '' && cell === secondRow[index]);
  return !hasRepeatedCell && (hasNameHeader(firstRow) || startsWithHeader(rows))
    ? { header: firstRow, rows: rows.slice(1) }
    : { header: [], rows };
}
