import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

/** Announces `message` on mount and whenever it changes, unless another screen covers this one. */
export function useAnnouncement(message: string | null | undefined): void {
  const { announceMessage } = useServices();
  // Undefined outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      announceMessage(message);
    }
  }, [announceMessage, message, navigation]);
}
