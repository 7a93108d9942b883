import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { RefreshFailure } from '../../hooks/restaurant/useLatestRestaurant';
import { Notice } from '../UI/Notice';

interface RefreshNoticeProps {
  failure: RefreshFailure;
  onRetry: () => void;
}

export function RefreshNotice({ failure, onRetry }: RefreshNoticeProps): ReactElement {
  switch (failure) {
    case 'unlisted':
      return <Notice icon={MapPinOff} message="No longer listed — showing saved details" />;
    case 'offline':
      return <Notice icon={WifiOff} message="You're offline — showing saved details" />;
    case 'failed':
      return (
        <Notice
          icon={CloudOff}
          message="Couldn't refresh — showing saved details"
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
  }
}
