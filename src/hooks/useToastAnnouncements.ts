import { useEffect } from 'react';

import { getToasts, hideAllToasts, subscribeToToasts } from '../services/toast';

/** Announces each toast once, however many screens show it. Toasts end when the caller unmounts. */
export function useToastAnnouncements(announceMessage: (message: string) => void): void {
  useEffect(() => {
    let announcedToasts = getToasts();
    const unsubscribe = subscribeToToasts(() => {
      const newToast = getToasts().find(toast => !announcedToasts.includes(toast));
      announcedToasts = getToasts();
      if (newToast) {
        announceMessage(newToast.message);
      }
    });
    return () => {
      unsubscribe();
      hideAllToasts();
    };
  }, [announceMessage]);
}
