import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { MessageScreen } from './MessageScreen';
import { useAppDispatch } from '../../store/hooks';
import { setSearchMode } from '../../store/slices/searchSlice';

interface CrashScreenProps {
  onReset: () => void;
}

export function CrashScreen({ onReset }: CrashScreenProps): ReactElement {
  const dispatch = useAppDispatch();

  function resetApp(): void {
    // Search opens in its last mode, so an error in that mode would otherwise recur every time.
    dispatch(setSearchMode('near'));
    onReset();
  }

  return (
    <MessageScreen
      icon={TriangleAlert}
      title="Something went wrong"
      description="Sorry about that. Your lists are safe."
      actions={[{ label: 'Back to the wheel', onPress: resetApp }]}
    />
  );
}
