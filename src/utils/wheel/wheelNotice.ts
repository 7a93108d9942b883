import type { Eligibility, EntryState } from './eligibility';
import { DAY_MS } from '../hours/duration';
import { formatTimeOfDay, parseLocalTime } from '../hours/localTime';
import type { VisitTime } from '../hours/visitTime';
import { shortenName } from '../lists/shortName';
import { formatPlaceCount } from '../text/countText';

export interface WheelNotice {
  kind: 'nothingOpen' | 'unavailable' | 'skipped' | 'expired';
  message: string;
}

function formatName({ entry }: EntryState): string {
  return shortenName(entry.name);
}

/** Returns "A is", "A and B are" or "A and 2 more are". */
function formatSubject(states: EntryState[]): string {
  const [firstName, secondName] = states.map(formatName);
  if (states.length === 1) {
    return `${firstName} is`;
  }
  return `${firstName} and ${states.length === 2 ? secondName : `${states.length - 1} more`} are`;
}

function formatUnavailable(states: EntryState[], timeAdverb: string): string {
  const reasons = states.map(({ availability }) =>
    availability === 'closed' ? `closed ${timeAdverb}` : 'no longer listed',
  );
  return `${formatSubject(states)} ${[...new Set(reasons)].join(' or ')}`;
}

/** The state's `opensAt` can be the start of unknown hours, which is no opening. */
function findOpenings({ entry, opensAt }: EntryState): string[] {
  const intervals = entry.source === 'found' ? (entry.openIntervals ?? []) : [];
  return intervals
    .map(interval => interval.opensAt)
    .filter(opening => opensAt !== null && Date.parse(opening) >= Date.parse(opensAt));
}

/** Returns a sentence that names the next opening, or an empty string when none is known. */
function formatFirstOpening(states: EntryState[], now: number): string {
  const [first] = states
    .flatMap(state => findOpenings(state).map(opensAt => ({ name: formatName(state), opensAt })))
    .sort((a, b) => Date.parse(a.opensAt) - Date.parse(b.opensAt));
  if (first === undefined) {
    return '';
  }
  const openingTime = parseLocalTime(first.opensAt);
  const weekday = Date.parse(first.opensAt) - now < DAY_MS ? '' : openingTime.format('ddd ');
  return `. ${first.name} opens first, ${weekday}at ${formatTimeOfDay(openingTime)}`;
}

function getKnownStateNotice(
  { entryStates, eligibleStates, unavailableStates, skippedStates }: Eligibility,
  { now, plannedTime }: VisitTime,
): WheelNotice | null {
  const timeAdverb = plannedTime === null ? 'now' : 'then';
  const unvetoedStates = entryStates.filter(({ skip }) => skip?.reason !== 'user');

  if (unvetoedStates.length > 0 && unavailableStates.length === eligibleStates.length) {
    const subject = unvetoedStates.length === entryStates.length ? 'Nothing' : 'Nothing left';
    const message = `${subject} is open ${timeAdverb}${formatFirstOpening(unvetoedStates, now)}`;
    return { kind: 'nothingOpen', message };
  }
  if (unavailableStates.length > 0) {
    return { kind: 'unavailable', message: formatUnavailable(unavailableStates, timeAdverb) };
  }
  if (skippedStates.length > 0) {
    return { kind: 'skipped', message: `${formatSubject(skippedStates)} sitting out` };
  }
  return null;
}

/** Returns what matters most before a spin. It also counts the entries whose hours have run out. */
export function getWheelNotice(eligibility: Eligibility, visitTime: VisitTime): WheelNotice | null {
  const notice = getKnownStateNotice(eligibility, visitTime);
  const expiredCount = eligibility.eligibleStates.filter(
    ({ availability }) => availability === 'expired',
  ).length;
  if (expiredCount === 0) {
    return notice;
  }
  const message = `Hours unknown for ${formatPlaceCount(expiredCount)}`;
  return notice
    ? { ...notice, message: `${notice.message}. ${message}` }
    : { kind: 'expired', message };
}
