import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { TouchTarget } from '../UI/TouchTarget';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteButton(): ReactElement {
    return (
      <TouchTarget
        aria-label="Delete"
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        onPress={onDelete}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <Icon icon={Trash} color="onPrimary" />
        <AppText variant="caption" color="onPrimary">
          Delete
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={[styles.content, { backgroundColor: colors.background }]}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  button: {
    alignItems: 'center',
    minWidth: 80,
    marginVertical: 6,
    marginRight: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
});
