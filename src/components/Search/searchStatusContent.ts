import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ApiFailure, ApiFailureCode } from '../../api/apiFailure';
import { HOUR_MS, MINUTE_MS } from '../../utils/hours/duration';
import type { StatusContent } from '../UI/StatusMessage';

export const INVALID_ZIP_CODE_MESSAGE = 'Enter a 5-digit US zip code';

const API_FAILURE_CONTENT: Record<ApiFailureCode, StatusContent> = {
  offline: { icon: WifiOff, title: "You're offline — you can still spin your saved list" },
  timeout: {
    icon: TimerOff,
    title: 'The search took too long',
    description: 'Check your connection and try again.',
  },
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

export const UNCOVERED_AREA_CONTENT: StatusContent = {
  icon: MapPinOff,
  title: "We don't cover this area yet",
  description: 'You can still add the places you know, and spin.',
};

/** Rounds up, so that a retry after the stated time succeeds. */
function formatRetryDelay(delayMs: number): string {
  if (delayMs <= MINUTE_MS) {
    return 'a minute';
  }
  return delayMs <= HOUR_MS
    ? `${Math.ceil(delayMs / MINUTE_MS)} minutes`
    : `${Math.ceil(delayMs / HOUR_MS)} hours`;
}

export function getFailureContent(failure: ApiFailure): StatusContent {
  if (typeof failure === 'string') {
    return API_FAILURE_CONTENT[failure];
  }
  const title = `Too many searches, try again in ${formatRetryDelay(failure.retryAfterMs)}`;
  return { icon: Hourglass, title };
}
