import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useTransition } from 'react';

import { useEntryRefresh } from '../../hooks/lists/useEntryRefresh';
import { getOpenStatus } from '../../utils/hours/openStatus';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { formatPlaceCount } from '../../utils/text/countText';
import { Notice } from '../UI/Notice';

interface ExpiredHoursNoticeProps {
  entries: WheelEntry[];
  now: number;
}

export function ExpiredHoursNotice({ entries, now }: ExpiredHoursNoticeProps): ReactElement | null {
  const refreshEntries = useEntryRefresh();
  const [isRefreshing, startTransition] = useTransition();
  const expiredCount = entries.filter(
    entry => !entry.isUnlisted && getOpenStatus(entry, now).kind === 'expired',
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
