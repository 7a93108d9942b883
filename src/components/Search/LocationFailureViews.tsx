import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import type { LocationFailure } from '../../store/thunks/locateDevice';
import type { ButtonAction } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { StatusMessage } from '../UI/StatusMessage';

export const LOCATION_FAILURE_TEXT: Record<
  LocationFailure,
  { title: string; description: string }
> = {
  denied: {
    title: 'Location access is off',
    description: 'Noshwheel uses your location only to find places near you.',
  },
  blocked: {
    title: 'Location access is blocked',
    description:
      "In your phone's settings, turn on location services and allow them for Noshwheel.",
  },
  servicesOff: {
    title: 'Location services are off',
    description: "Turn on location in your phone's settings to find places near you.",
  },
  timeout: {
    title: "We couldn't find your location",
    description: 'It can help to turn on Wi-Fi or move near a window.',
  },
};

interface RecoveryProps {
  failure: LocationFailure;
  onRetry: () => void;
  onOpenSettings?: () => void;
}

interface LocationFailureMessageProps extends RecoveryProps {
  /** The ways forward that need no position. */
  alternativeActions: ButtonAction[];
}

function useRecoveryAction({ failure, onRetry, onOpenSettings }: RecoveryProps): ButtonAction {
  const { location } = useServices();
  if (failure === 'denied' || failure === 'timeout') {
    return { label: failure === 'denied' ? 'Allow location' : 'Try again', onPress: onRetry };
  }
  return {
    label: 'Open settings',
    onPress: () => {
      const opening =
        failure === 'blocked' ? location.openPermissionSettings() : location.openLocationSettings();
      opening.then(onOpenSettings, () => showToast("Couldn't open your phone's settings"));
    },
  };
}

export function LocationFailureMessage({
  alternativeActions,
  ...recoveryProps
}: LocationFailureMessageProps): ReactElement {
  const recoveryAction = useRecoveryAction(recoveryProps);
  return (
    <StatusMessage
      icon={LocateOff}
      {...LOCATION_FAILURE_TEXT[recoveryProps.failure]}
      actions={[recoveryAction, ...alternativeActions]}
    />
  );
}

export function LocationFallbackNotice(props: RecoveryProps): ReactElement {
  const recoveryAction = useRecoveryAction(props);
  return (
    <Notice
      icon={LocateOff}
      message={`${LOCATION_FAILURE_TEXT[props.failure].title} — using your last known location`}
      action={recoveryAction}
    />
  );
}
