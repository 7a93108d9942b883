// Each function converts a query string value to its type. It returns any other input unchanged,
// so that the schema that follows rejects it.

// Number() alone would also accept "", " " and "0x10".
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

export function parseNumber(value: unknown): unknown {
  return typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value;
}

export function parseBoolean(value: unknown): unknown {
  return value === 'true' || value === 'false' ? value === 'true' : value;
}

/** Splits on commas, and drops empty and repeated items. A repeated parameter is an array. */
export function parseList(value: unknown): unknown {
  const items = typeof value === 'string' ? value.split(',').filter(Boolean) : value;
  return Array.isArray(items) ? [...new Set(items)] : items;
}
