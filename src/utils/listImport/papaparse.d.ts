// @types/papaparse would add Node's globals to the app's types.
declare module 'papaparse' {
  export interface ParseResult {
    data: string[][];
    errors: { type: 'Quotes' | 'Delimiter' | 'FieldMismatch' }[];
  }

  export function parse(
    text: string,
    config: { delimiter: string; newline: '\n'; skipEmptyLines: 'greedy' },
  ): ParseResult;
}
