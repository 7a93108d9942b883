import { readTag, type Tags } from './readTag';

const LOCATION_KEYS = ['branch', 'addr:unit', 'addr:full', 'website'];

/** "Terminal" alone would also match bus and ferry terminals, and streets. */
const AIRPORT_TERMINAL_PATTERN =
  /\b(terminal\W[a-z\d]\W+gate|airport\W+terminal\W[a-z\d]|(pre|post)\Wsecurity)\b/i;

/** Whether the tags say that a place is in an airport terminal, as "Terminal B Gate 17" does. */
export function mentionsTerminal(tags: Tags): boolean {
  return LOCATION_KEYS.some(key => AIRPORT_TERMINAL_PATTERN.test(readTag(tags, key)));
}
