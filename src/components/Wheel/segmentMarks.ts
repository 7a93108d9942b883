import Ban from 'lucide-react-native/icons/ban';
import Moon from 'lucide-react-native/icons/moon';

import type { Availability } from '../../utils/wheel/eligibility';
import type { IconComponent } from '../UI/Icon';

interface SegmentMark {
  icon: IconComponent;
  /** Spoken by a screen reader. */
  description: string;
}

export const SEGMENT_MARKS: Partial<Record<Availability, SegmentMark>> = {
  closed: { icon: Moon, description: 'closed' },
  unlisted: { icon: Ban, description: 'no longer listed' },
};
