import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { refreshAllEntries } from '../../store/thunks/refreshEntries';
import { skipUnavailableEntries, unskipEntries } from '../../store/thunks/skips';
import type { VisitTime } from '../../utils/hours/visitTime';
import type { Eligibility } from '../../utils/wheel/eligibility';
import { getWheelNotice } from '../../utils/wheel/wheelNotice';
import { Notice } from '../UI/Notice';

interface EligibilityNoticeProps {
  eligibility: Eligibility;
  visitTime: VisitTime;
  isRefreshing: boolean;
}

/** Names what is closed or sitting out, with the action that changes it. */
export function EligibilityNotice({
  eligibility,
  visitTime,
  isRefreshing,
}: EligibilityNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = getWheelNotice(eligibility, visitTime);
  if (notice === null) {
    return null;
  }
  if (notice.kind === 'expired' && isRefreshing) {
    return <Notice icon={Clock} message="Refreshing hours…" />;
  }

  // While nothing is open, ending the round would bring back only closed entries.
  const skippedIds = eligibility.skippedStates
    .filter(({ skip }) => notice.kind !== 'nothingOpen' || skip?.reason !== 'hadTurn')
    .map(({ entry }) => entry.id);
  const unskipAction = { label: 'Bring back', onPress: () => dispatch(unskipEntries(skippedIds)) };
  const skipAction = {
    label: eligibility.unavailableStates.length === 1 ? 'Skip it' : 'Skip them',
    onPress: () => dispatch(skipUnavailableEntries()),
  };
  const refreshAction = { label: 'Refresh', onPress: () => dispatch(refreshAllEntries()) };
  const { icon, action } = {
    nothingOpen: { icon: Moon, action: skippedIds.length > 0 ? unskipAction : undefined },
    unavailable: { icon: Moon, action: skipAction },
    skipped: { icon: EyeOff, action: unskipAction },
    expired: { icon: Clock, action: refreshAction },
  }[notice.kind];

  return <Notice icon={icon} message={notice.message} action={action} />;
}
