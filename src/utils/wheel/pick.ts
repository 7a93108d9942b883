import { type Eligibility, isUnavailable } from './eligibility';
import { HOUR_MS } from '../hours/duration';

/** After this long, the user is choosing another meal. */
const MAX_REPLACEABLE_PICK_AGE_MS = 3 * HOUR_MS;

/** How an entry was picked: by a spin, or without one because there was no other. */
export type PickKind = 'spin' | 'lastEntry' | 'onlyMatch';

/** What another spin can offer in place of a pick. */
export interface PickAlternatives {
  /** Another entry has a segment. */
  canSpinAgain: boolean;
  /** The pick is still on its wheel, and an entry would have a segment without it. */
  canReject: boolean;
  /** The pick is closed or no longer listed, and an entry that is neither could replace it. */
  canAvoidClosed: boolean;
}

/** Whether "Spin again" withdraws the pick. An older pick keeps its turn. */
export function isPickReplaceable(pickedAt: string, now: number): boolean {
  return now - Date.parse(pickedAt) < MAX_REPLACEABLE_PICK_AGE_MS;
}

export function getPickAlternatives(
  { entryStates }: Eligibility,
  pickedEntryId: string,
): PickAlternatives {
  const pickedState = entryStates.find(({ entry }) => entry.id === pickedEntryId);
  const otherStates = entryStates.filter(state => state !== pickedState);
  // Rejecting the last entry of a round begins the next one.
  const reserveStates = otherStates.filter(({ skip }) => !skip || skip.reason === 'hadTurn');
  return {
    canSpinAgain: otherStates.some(({ skip }) => skip === null),
    canReject: pickedState !== undefined && reserveStates.length > 0,
    canAvoidClosed:
      pickedState !== undefined &&
      isUnavailable(pickedState) &&
      !reserveStates.every(isUnavailable),
  };
}
