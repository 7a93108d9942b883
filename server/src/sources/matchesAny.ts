/** Applies an any-of filter. An empty `selectedValues` matches everything. */
export function matchesAny<Value>(values: Value[], selectedValues: Value[]): boolean {
  return selectedValues.length === 0 || values.some(value => selectedValues.includes(value));
}
