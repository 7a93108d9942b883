import type { ReactElement } from 'react';

import { getFailureContent } from './searchStatusContent';
import type { ApiFailure } from '../../api/apiFailure';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { Notice } from '../UI/Notice';

interface ApiFailureNoticeProps {
  failure: ApiFailure;
  /** Not offered while the device has no connection. */
  onRetry?: () => void;
}

export function ApiFailureNotice({ failure, onRetry }: ApiFailureNoticeProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const { icon, title } = getFailureContent(failure);
  const action = onRetry && !isOffline ? { label: 'Retry', onPress: () => onRetry() } : undefined;
  return <Notice icon={icon} message={title} action={action} />;
}
