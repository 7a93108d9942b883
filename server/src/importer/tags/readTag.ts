/** OpenStreetMap tags. An Overture place is converted to these too, so one set of rules reads both. */
export type Tags = Partial<Record<string, string>>;

/** Returns a tag on one line, without the characters that PostgreSQL rejects; '' when absent. */
export function readTag(tags: Tags, key: string): string {
  return tags[key]?.replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ').trim() ?? '';
}

/** Returns the semicolon-separated values of each of `keys`, in order. */
export function readTagValues(tags: Tags, ...keys: string[]): string[] {
  const values: string[] = [];
  for (const key of keys.filter(candidate => tags[candidate])) {
    values.push(...readTag(tags, key).split(/ ?; ?/));
  }
  return values.filter(value => value !== '');
}
