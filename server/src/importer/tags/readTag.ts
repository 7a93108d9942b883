import type { Tags } from '../osm/elements';

/** Returns a tag on one line, without the characters that PostgreSQL rejects; '' when absent. */
export function readTag(tags: Tags, key: string): string {
  return (tags[key] ?? '').replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ').trim();
}

/** Returns the semicolon-separated values of each of `keys`, in order. */
export function readTagValues(tags: Tags, ...keys: string[]): string[] {
  return keys
    .flatMap(key => readTag(tags, key).split(';'))
    .map(value => value.trim())
    .filter(value => value !== '');
}
