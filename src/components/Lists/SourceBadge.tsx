import type { ReactElement } from 'react';

import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { Badge } from '../UI/Badge';

export const SOURCE_LABELS = { found: 'Found', custom: 'My own' };

interface SourceBadgeProps {
  source: WheelEntry['source'];
}

export function SourceBadge({ source }: SourceBadgeProps): ReactElement {
  return <Badge label={SOURCE_LABELS[source]} tone={source === 'found' ? 'brand' : 'warning'} />;
}
