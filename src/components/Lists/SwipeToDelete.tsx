import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useColors } from '../../hooks/useColors';
import { type ColorToken, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { TouchTarget } from '../UI/TouchTarget';

interface SwipeToDeleteProps {
  backgroundColor: ColorToken;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({
  backgroundColor,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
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
      childrenContainerStyle={[styles.content, { backgroundColor: colors[backgroundColor] }]}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  button: { alignItems: 'center', minWidth: 88, paddingHorizontal: SPACING.sm },
});
