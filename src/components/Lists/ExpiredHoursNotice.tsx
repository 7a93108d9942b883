import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useTransition } from 'react';

import { useEntryRefresh } from '../../hooks/lists/useEntryRefresh';
import { useEligibility } from '../../hooks/wheel/useEligibility';
import { formatPlaceCount } from '../../utils/text/countText';
import { Notice } from '../UI/Notice';

interface ExpiredHoursNoticeProps {
  now: number;
}

export function ExpiredHoursNotice({ now }: ExpiredHoursNoticeProps): ReactElement | null {
  const refreshEntries = useEntryRefresh();
  const [isRefreshing, startTransition] = useTransition();
  const expiredCount = useEligibility(now).entryStates.filter(
    ({ availability }) => availability === 'expired',
  ).length;

  if (isRefreshing) {
    return <Notice icon={Clock} message="Refreshing hours…" />;
  }
  if (expiredCount === 0) {
    return null;
  }
  return (
    <Notice
      icon={Clock}
      message={`Hours are out of date for ${formatPlaceCount(expiredCount)}`}
      action={{ label: 'Refresh', onPress: () => startTransition(refreshEntries) }}
    />
  );
}
