import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../hooks/useColors';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnsavedChanges } from '../../store/slices/deviceSlice';
import { Notice } from '../UI/Notice';

interface WriteFailureNoticeProps {
  onRetry: () => void;
}

/** Stays below every screen until the changes are written. */
export function WriteFailureNotice({ onRetry }: WriteFailureNoticeProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!useAppSelector(selectHasUnsavedChanges)) {
    return null;
  }

  return (
    <View style={{ backgroundColor: colors.warningBackground, paddingBottom: insets.bottom }}>
      <Notice
        icon={TriangleAlert}
        message="Changes aren't saved. Is your phone full?"
        action={{ label: 'Save again', onPress: onRetry }}
      />
    </View>
  );
}
