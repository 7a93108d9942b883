import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from '../components/Popups/Dialog';
import { useAppNavigation } from '../navigation/routes';

interface DiscardConfirmation {
  discardDialog: ReactElement | null;
  /** Call it before navigating away from changes that are saved. */
  skipConfirmation: () => void;
}

/** Asks before a screen with unsaved changes is closed. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isSkipped = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isSkipped.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  const discardDialog = pendingAction && (
    <Dialog
      title="Discard changes?"
      message="What you typed hasn't been saved."
      confirmAction={{ label: 'Discard', onPress: () => navigation.dispatch(pendingAction) }}
      cancelLabel="Keep editing"
      onCancel={() => setPendingAction(null)}
    />
  );

  function skipConfirmation(): void {
    isSkipped.current = true;
  }

  return { discardDialog, skipConfirmation };
}
