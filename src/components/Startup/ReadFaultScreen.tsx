import Database from 'lucide-react-native/icons/database';
import { type ReactElement, useState } from 'react';

import { MessageScreen } from './MessageScreen';
import { useServices } from '../../services/ServicesContext';
import { type ReadFault, replaceUnreadableState } from '../../store/persistence/storedState';
import { Dialog } from '../Popups/Dialog';
import { showToast } from '../UI/Toast';

const FAULT_DESCRIPTIONS: Record<ReadFault<object>['fault'], string> = {
  slowRead:
    "Your phone's storage is slow to respond. We're still trying, and nothing has been deleted.",
  readFailed:
    "Your phone's storage didn't respond. Nothing has been deleted. Try again, or restart your phone.",
  corrupt: 'They look damaged. Nothing has been deleted.',
  newerVersion: 'They were saved by a newer version of Noshwheel. Update the app to get them back.',
};

interface ReadFaultScreenProps {
  readFault: ReadFault<object>;
  onRetry: () => void;
}

export function ReadFaultScreen({ readFault, onRetry }: ReadFaultScreenProps): ReactElement {
  const { storage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = readFault.format.sliceName === 'wheel' ? 'lists' : 'settings';
  const retryAction = { label: 'Try again', onPress: onRetry };

  function replaceState(): void {
    setIsConfirming(false);
    replaceUnreadableState(storage, readFault).then(onRetry, () =>
      showToast("Couldn't save to this phone. Free up some space and try again."),
    );
  }

  if (readFault.salvagedState) {
    return (
      <MessageScreen
        icon={Database}
        title="Part of your saved lists couldn't be opened"
        description="You can go on with the rest. A copy of everything stays on this phone."
        actions={[{ label: 'Continue with the rest', onPress: replaceState }, retryAction]}
      />
    );
  }

  return (
    <MessageScreen
      icon={Database}
      title={`Your saved ${subject} couldn't be opened`}
      description={FAULT_DESCRIPTIONS[readFault.fault]}
      actions={[retryAction, { label: 'Start over', onPress: () => setIsConfirming(true) }]}
      overlay={
        isConfirming && (
          <Dialog
            title="Start over?"
            message={`Noshwheel will open without your old ${subject}. They are set aside on this phone, not deleted.`}
            confirmAction={{ label: 'Start over', onPress: replaceState }}
            onCancel={() => setIsConfirming(false)}
          />
        )
      }
    />
  );
}
