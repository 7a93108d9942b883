import type { ReactElement } from 'react';

import { Dialog } from './Dialog';
import type { DiscardPrompt } from '../../hooks/useDiscardConfirmation';

export function DiscardDialog({ onDiscard, onCancel }: DiscardPrompt): ReactElement {
  return (
    <Dialog
      title="Discard changes?"
      message="What you typed hasn't been saved."
      confirmAction={{ label: 'Discard', onPress: onDiscard }}
      cancelLabel="Keep editing"
      onCancel={onCancel}
    />
  );
}
