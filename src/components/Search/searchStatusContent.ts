import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ApiFailure } from '../../api/apiFailure';
import type { StatusContent } from '../UI/StatusMessage';

export const API_FAILURE_CONTENT: Record<ApiFailure, StatusContent> = {
  offline: { icon: WifiOff, title: "You're offline — you can still spin your saved list" },
  timeout: {
    icon: TimerOff,
    title: 'The search took too long',
    description: 'Check your connection and try again.',
  },
  rateLimited: { icon: Hourglass, title: 'Too many searches, try again in a minute' },
  unavailable: {
    icon: CloudOff,
    title: "Search isn't available right now",
    description: 'Your saved list still works.',
  },
  malformedResponse: {
    icon: CircleAlert,
    title: "We couldn't read the results",
    description: 'If you are on public Wi-Fi, you may need to sign in to it first.',
  },
  zipNotFound: {
    icon: MapPinOff,
    title: "We couldn't find that zip code",
    description: 'Check the digits, or try one nearby.',
  },
  restaurantNotFound: { icon: MapPinOff, title: 'This place is no longer listed' },
};

export const NO_RESULTS_CONTENT: StatusContent = {
  icon: SearchX,
  title: 'No open places match — widen distance or remove filters',
};
