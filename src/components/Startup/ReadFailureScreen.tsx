import Database from 'lucide-react-native/icons/database';
import { type ReactElement, useState } from 'react';

import { MessageScreen } from './MessageScreen';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { type ReadFailure, replaceUnreadableState } from '../../store/persistence';
import { joinParts } from '../../utils/text/text';
import { Dialog } from '../Popups/Dialog';

const FAILURE_DESCRIPTIONS: Record<ReadFailure['reason'], string> = {
  slowRead:
    "Your phone's storage is slow to respond. We're still trying, and nothing has been deleted.",
  readFailed:
    "Your phone's storage didn't respond. Nothing has been deleted. Try again, or restart your phone.",
  corrupt: 'They look damaged. Nothing has been deleted.',
  newerVersion: 'They were saved by a newer version of Noshwheel. Update the app to get them back.',
};

const KEPT_COPY_NOTE =
  'A copy stays on this phone. In Settings, you can try it again or save it as a file.';
const MAX_LISTED_LOSS_COUNT = 10;

function formatLosses(losses: string[]): string {
  const unlistedCount = losses.length - MAX_LISTED_LOSS_COUNT;
  return joinParts(
    [
      "What's missing:",
      ...losses.slice(0, MAX_LISTED_LOSS_COUNT).map(loss => `• ${loss}`),
      unlistedCount > 0 && `and ${unlistedCount} more`,
    ],
    '\n',
  );
}

interface ReadFailureScreenProps {
  readFailure: ReadFailure;
  onRetry: () => void;
}

export function ReadFailureScreen({ readFailure, onRetry }: ReadFailureScreenProps): ReactElement {
  const { storage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject = readFailure.format.storageName === 'wheel' ? 'lists' : 'settings';
  const retryAction = { label: 'Try again', onPress: onRetry };
  const startOverAction = { label: 'Start over', onPress: () => setIsConfirming(true) };

  function replaceState(): void {
    setIsConfirming(false);
    replaceUnreadableState(storage, readFailure).then(onRetry, () =>
      showToast("Couldn't save to this phone. Free up some space and try again."),
    );
  }

  if (readFailure.repairedState) {
    return (
      <MessageScreen
        icon={Database}
        title="Part of your saved lists couldn't be opened"
        description={`${formatLosses(readFailure.repairedState.losses)}\n\n${KEPT_COPY_NOTE}`}
        actions={[{ label: 'Continue with the rest', onPress: replaceState }, retryAction]}
      />
    );
  }

  return (
    <MessageScreen
      icon={Database}
      title={`Your saved ${subject} couldn't be opened`}
      description={FAILURE_DESCRIPTIONS[readFailure.reason]}
      // A slow read says nothing about the data, which is most likely intact.
      actions={readFailure.reason === 'slowRead' ? [retryAction] : [retryAction, startOverAction]}
      overlay={
        isConfirming && (
          <Dialog
            title="Start over?"
            message={
              subject === 'lists' ? KEPT_COPY_NOTE : 'Those settings are reset. Your lists stay.'
            }
            confirmAction={{ label: 'Start over', onPress: replaceState }}
            onCancel={() => setIsConfirming(false)}
          />
        )
      }
    />
  );
}
