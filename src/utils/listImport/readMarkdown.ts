import { MAX_IMPORT_PLACE_COUNT, type RawPlace } from './importedPlace';
import { readTable } from './readTable';
import { readText } from './readText';
import { extractLink } from './readTextLine';
import type { TableRow } from './tableColumns';

const MARKDOWN_DIVIDER_ROW = /^(?=.*\|)[ |:]*-[- |:]*$/;

/** Returns the row's link, which any cell can hold, and then the text of each cell. */
function splitMarkdownRow(line: string): TableRow {
  const cells = line.replace(/^\s*\||\|\s{0,20}$/g, '').split('|');
  return [
    extractLink(line.replace(/\|/g, ' ')).url,
    ...cells.map(cell => extractLink(cell.trim()).text),
  ];
}

function readMarkdownTable(lines: string[]): RawPlace[] {
  const hasHeader = MARKDOWN_DIVIDER_ROW.test(lines[1] ?? '');
  const rows = lines.filter(line => !MARKDOWN_DIVIDER_ROW.test(line)).map(splitMarkdownRow);
  const header = hasHeader ? ['Link', ...(rows.shift() ?? []).slice(1)] : [];
  return readTable({ header, rows: rows.filter(row => row.some(Boolean)) });
}

/** Groups consecutive lines by whether they contain a vertical bar. */
function splitBlocks(lines: string[]): string[][] {
  const blocks: string[][] = [];
  lines.forEach((line, index) => {
    if (line.includes('|') !== lines[index - 1]?.includes('|')) {
      blocks.push([]);
    }
    blocks.at(-1)?.push(line);
  });
  return blocks;
}

export function isMarkdownRow(line: string): boolean {
  return line.trimStart().startsWith('|') || MARKDOWN_DIVIDER_ROW.test(line);
}

function isTable(block: string[]): boolean {
  return MARKDOWN_DIVIDER_ROW.test(block[1] ?? '') || block.every(isMarkdownRow);
}

/** Reads text that can contain tables. Stops once it has more than `MAX_IMPORT_PLACE_COUNT`. */
export function readMarkdown(lines: string[]): RawPlace[] {
  const places: RawPlace[] = [];
  let textBlocks: string[][] = [];
  for (const block of splitBlocks(lines)) {
    if (!isTable(block)) {
      textBlocks.push(block);
    } else if (places.length <= MAX_IMPORT_PLACE_COUNT) {
      places.push(...readText(textBlocks.flat()), ...readMarkdownTable(block));
      textBlocks = [];
    }
  }
  return [...places, ...readText(textBlocks.flat())];
}
