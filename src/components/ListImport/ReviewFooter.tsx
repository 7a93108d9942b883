import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showToast } from '../../services/toast';
import { useAppSelector } from '../../store/hooks';
import {
  selectCheckedRows,
  selectImportCapacity,
  selectTargetList,
} from '../../store/selectors/listImport';
import { SPACING } from '../../theme';
import { MAX_LIST_COUNT } from '../../utils/lists/entryList';
import { formatCount, formatPlaceCount } from '../../utils/text/countText';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { Chip } from '../UI/Chip';
import { ScreenFooter } from '../UI/ScreenFooter';

interface ReviewFooterProps {
  onChooseList: () => void;
  /** Called when the checked rows fit on the target list. */
  onAdd: () => void;
  /** Called when they fit only with new lists. */
  onOverflow: () => void;
}

export function ReviewFooter({ onChooseList, onAdd, onOverflow }: ReviewFooterProps): ReactElement {
  const { name } = useAppSelector(selectTargetList);
  const checkedCount = useAppSelector(selectCheckedRows).length;
  const { targetCapacity, totalCapacity } = useAppSelector(selectImportCapacity);

  function requestAddition(): void {
    if (checkedCount <= targetCapacity) {
      onAdd();
    } else if (checkedCount <= totalCapacity) {
      onOverflow();
    } else {
      const excessCount = formatCount(checkedCount - totalCapacity);
      showToast(
        `You can keep up to ${MAX_LIST_COUNT} lists. Deselect ${excessCount}, or choose a list with more room.`,
      );
    }
  }

  return (
    <ScreenFooter>
      <View style={styles.target}>
        <AppText color="mutedText" aria-hidden>
          Add to
        </AppText>
        <Chip
          role="button"
          label={name}
          accessibilityLabel={`Add to: ${name}`}
          isSelected={false}
          onPress={onChooseList}
          style={styles.chip}
        />
      </View>
      <Button
        label={checkedCount > 0 ? `Add ${formatPlaceCount(checkedCount)}` : 'Add places'}
        isLarge
        isDisabled={checkedCount === 0}
        onPress={requestAddition}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginVertical: -SPACING.xs,
  },
  chip: { flexShrink: 1 },
});
