import { readTag, type Tags } from './readTag';

/** Returns the values of `cuisine` in their order. */
export function readCuisines(tags: Tags): string[] {
  return readTag(tags, 'cuisine')
    .split(/[;,]/)
    .filter(cuisine => /\p{Letter}/u.test(cuisine));
}
