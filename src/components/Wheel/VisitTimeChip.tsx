import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { HeaderChip } from './HeaderChip';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';

interface VisitTimeChipProps {
  visitTime: VisitTime;
  isDisabled: boolean;
  onPress: () => void;
}

export function VisitTimeChip({
  visitTime: { now, plannedTime },
  ...chipProps
}: VisitTimeChipProps): ReactElement {
  return (
    <HeaderChip
      icon={Clock}
      label={plannedTime === null ? 'Now' : formatPlannedTime(plannedTime, now)}
      accessibilityHint="Changes when you are going"
      {...chipProps}
    />
  );
}
