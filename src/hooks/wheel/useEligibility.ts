import { useAppSelector } from '../../store/hooks';
import { selectEligibility } from '../../store/selectors/eligibility';
import type { Eligibility } from '../../utils/wheel/eligibility';

/** Which entries of the active list may spin, and why the others may not. */
export function useEligibility(now: number): Eligibility {
  return useAppSelector(state => selectEligibility(state, { wheelKind: 'saved', now }));
}
