import Database from 'lucide-react-native/icons/database';
import { type ReactElement, useState } from 'react';

import { MessageScreen } from './MessageScreen';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { type ReadFailure, replaceUnreadableState } from '../../store/persistence';
import { Dialog } from '../Popups/Dialog';

const FAILURE_DESCRIPTIONS: Record<ReadFailure['reason'], string> = {
  slowRead:
    "Your phone's storage is slow to respond. We're still trying, and nothing has been deleted.",
  readFailed:
    "Your phone's storage didn't respond. Nothing has been deleted. Try again, or restart your phone.",
  corrupt: 'They look damaged. Nothing has been deleted.',
  newerVersion: 'They were saved by a newer version of Noshwheel. Update the app to get them back.',
};

interface ReadFailureScreenProps {
  readFailure: ReadFailure;
  onRetry: () => void;
}

export function ReadFailureScreen({ readFailure, onRetry }: ReadFailureScreenProps): ReactElement {
  const { storage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = readFailure.format.storageName === 'wheel' ? 'lists' : 'settings';
  const retryAction = { label: 'Try again', onPress: onRetry };

  function replaceState(): void {
    setIsConfirming(false);
    replaceUnreadableState(storage, readFailure).then(onRetry, () =>
      showToast("Couldn't save to this phone. Free up some space and try again."),
    );
  }

  if (readFailure.recoveredState) {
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
      description={FAILURE_DESCRIPTIONS[readFailure.reason]}
      actions={[retryAction, { label: 'Start over', onPress: () => setIsConfirming(true) }]}
      overlay={
        isConfirming && (
          <Dialog
            title="Start over?"
            message={`Your old ${subject} stay on this phone, but Noshwheel won't open them again.`}
            confirmAction={{ label: 'Start over', onPress: replaceState }}
            onCancel={() => setIsConfirming(false)}
          />
        )
      }
    />
  );
}
