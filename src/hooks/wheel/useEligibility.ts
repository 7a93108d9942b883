import { useAppSelector } from '../../store/hooks';
import { type EligibilityQuery, selectEligibility } from '../../store/selectors/eligibility';
import type { Eligibility } from '../../utils/wheel/eligibility';

export function useEligibility(query: EligibilityQuery): Eligibility {
  return useAppSelector(state => selectEligibility(state, query));
}
