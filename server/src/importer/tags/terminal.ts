import { readTagValues, type Tags } from './readTag';

const LOCATION_KEYS = ['branch', 'addr:unit', 'addr:full', 'website'];

/** "Terminal" alone would also match markets, office towers and streets. */
const AIRPORT_TERMINAL_PATTERN =
  /\b(terminal\W[a-z\d]\W+gate|airport\W+terminal\W[a-z\d]|(pre|post)\Wsecurity)\b/i;

/** These terminals also have gates and security checks. */
const OTHER_TRANSPORT_PATTERN = /\b(bus|cruise|ferry|pier|port|rail|station|train|transit)\b/i;

/** Whether the tags say that a place is in an airport terminal, as "Terminal B Gate 17" does. */
export function mentionsTerminal(tags: Tags): boolean {
  const locations = readTagValues(tags, ...LOCATION_KEYS);
  return (
    locations.some(location => AIRPORT_TERMINAL_PATTERN.test(location)) &&
    !locations.some(location => OTHER_TRANSPORT_PATTERN.test(location))
  );
}
