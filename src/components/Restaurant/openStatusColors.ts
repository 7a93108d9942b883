import type { ColorToken } from '../../theme';
import type { OpenStatus } from '../../utils/hours/openStatus';

export const OPEN_STATUS_COLORS: Record<OpenStatus['kind'], ColorToken> = {
  open: 'success',
  closingSoon: 'warning',
  closed: 'linkText',
  unknown: 'mutedText',
  expired: 'mutedText',
};
