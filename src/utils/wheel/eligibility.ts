import type { SearchFilters } from '@noshwheel/contract';

import { getOpenStatus, getVisitOpenStatus } from '../hours/openStatus';
import { getVisitInstant, type VisitTime } from '../hours/visitTime';
import { hasEnoughToSpin, MAX_ENTRY_COUNT } from '../lists/entryList';
import { createClosedSkip, type Skip } from '../lists/skip';
import type { FoundEntry, WheelEntry } from '../lists/wheelEntry';

const MAX_POOL_SEGMENT_COUNT = 8;

/** `saved` is the active list; `temporary` is the wheel of a quick spin. */
export type WheelKind = 'saved' | 'temporary';

/** `expired` is a found entry whose stored hours end before the visit. */
export type Availability = 'open' | 'closed' | 'unlisted' | 'unknown' | 'expired';

export interface EntryState {
  entry: WheelEntry;
  availability: Availability;
  /** The next time at which a closed entry is not known to be closed, if there is one. */
  opensAt: string | null;
  /** Why the entry has no segment. Null when it may spin, which a closed entry may until skipped. */
  skip: Skip | null;
}

export interface Eligibility {
  /** One for each entry, in the list's order. */
  entryStates: EntryState[];
  /** The entries that have a segment. */
  eligibleStates: EntryState[];
  eligibleEntries: WheelEntry[];
  /** The entries that have a segment although they are closed or no longer listed. */
  unavailableStates: EntryState[];
  skippedStates: EntryState[];
  /** Skipped entries count too. */
  hasEnoughEntries: boolean;
  /** Also true when skips leave one entry of several, which is then picked without a spin. */
  canSpin: boolean;
}

export function isUnavailable({ availability }: EntryState): boolean {
  return availability === 'closed' || availability === 'unlisted';
}

function isSkipActive(skip: Skip, availability: Availability, instant: number): boolean {
  switch (skip.reason) {
    case 'user':
      return instant < Date.parse(skip.endsAt);
    case 'closed':
      // The skip can stem from a plan for another time.
      return availability !== 'open' && (skip.endsAt === null || instant < Date.parse(skip.endsAt));
    case 'hadTurn':
      return true;
  }
}

function getAvailability(
  entry: WheelEntry,
  instant: number,
): Pick<EntryState, 'availability' | 'opensAt'> {
  if (entry.source === 'custom') {
    return { availability: 'unknown', opensAt: null };
  }
  if (entry.isUnlisted) {
    return { availability: 'unlisted', opensAt: null };
  }
  const openStatus = getOpenStatus(entry, instant);
  return {
    availability: openStatus.kind === 'closingSoon' ? 'open' : openStatus.kind,
    opensAt: openStatus.kind === 'closed' ? openStatus.opensAt : null,
  };
}

function getEntryState(entry: WheelEntry, visitTime: VisitTime): EntryState {
  const instant = getVisitInstant(visitTime, entry.source === 'found' ? entry.openIntervals : null);
  const { availability, opensAt } = getAvailability(entry, instant);
  const skip = entry.skip && isSkipActive(entry.skip, availability, instant) ? entry.skip : null;
  return { entry, availability, opensAt, skip };
}

function isEligible({ skip }: EntryState): boolean {
  return skip === null;
}

function isViable(state: EntryState): boolean {
  return isEligible(state) && !isUnavailable(state);
}

function endTurnsBefore(states: EntryState[], instant: number): EntryState[] {
  return states.map(state =>
    state.skip?.reason === 'hadTurn' && Date.parse(state.skip.pickedAt) < instant
      ? { ...state, skip: null }
      : state,
  );
}

/**
 * Begins a new round once the current one has no viable entry left. The latest pick returns only
 * when no other entry is viable. While every entry is closed, a closed one continues the round.
 */
function applyRound(states: EntryState[]): EntryState[] {
  const latestPickedAt = Math.max(
    ...states.map(({ skip }) => (skip?.reason === 'hadTurn' ? Date.parse(skip.pickedAt) : 0)),
  );
  const rounds = [states, endTurnsBefore(states, latestPickedAt), endTurnsBefore(states, Infinity)];
  return (
    rounds.find(round => round.some(isViable)) ??
    rounds.find(round => round.some(isEligible)) ??
    states
  );
}

function createEligibility(entryStates: EntryState[], maxSegmentCount: number): Eligibility {
  const eligibleStates = entryStates.filter(isEligible).slice(0, maxSegmentCount);
  const hasEnoughEntries = hasEnoughToSpin(entryStates);
  return {
    entryStates,
    eligibleStates,
    eligibleEntries: eligibleStates.map(state => state.entry),
    unavailableStates: eligibleStates.filter(isUnavailable),
    skippedStates: entryStates.filter(state => !isEligible(state)),
    hasEnoughEntries,
    canSpin: hasEnoughEntries && eligibleStates.length > 0,
  };
}

/** Decides which of a list's `entries` may spin at `visitTime`, and why the others may not. */
export function getEligibility(entries: WheelEntry[], visitTime: VisitTime): Eligibility {
  const states = entries.map(entry => getEntryState(entry, visitTime));
  return createEligibility(applyRound(states), MAX_ENTRY_COUNT);
}

/** The same for a quick spin, which skips a candidate that has closed or is about to. */
export function getPoolEligibility(
  pool: FoundEntry[],
  { includeUnknownHours }: SearchFilters,
  visitTime: VisitTime,
): Eligibility {
  const states = pool.map(entry => {
    const { kind } = getVisitOpenStatus(entry, visitTime);
    const isCandidate = kind === 'open' || (kind === 'unknown' && includeUnknownHours);
    const state = getEntryState(entry, visitTime);
    return isCandidate ? state : { ...state, skip: createClosedSkip(state.opensAt) };
  });
  return createEligibility(states, MAX_POOL_SEGMENT_COUNT);
}
