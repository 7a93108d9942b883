import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../navigation/routes';

export interface DiscardPrompt {
  onDiscard: () => void;
  onCancel: () => void;
}

export interface DiscardConfirmation {
  /** The props of a `DiscardDialog`, while one is due. */
  discardPrompt: DiscardPrompt | null;
  /** Call it before navigating away from changes that are saved. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved changes is closed. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  const discardPrompt = pendingAction && {
    onDiscard: () => navigation.dispatch(pendingAction),
    onCancel: () => setPendingAction(null),
  };

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  return { discardPrompt, allowLeaving };
}
