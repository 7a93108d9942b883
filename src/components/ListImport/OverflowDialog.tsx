import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import {
  selectCheckedRows,
  selectImportCapacity,
  selectTargetList,
} from '../../store/selectors/listImport';
import { LIST_FULL_MESSAGE, MAX_ENTRY_COUNT } from '../../utils/lists/entryList';
import { formatPlaceCount } from '../../utils/text/countText';
import { Dialog } from '../Popups/Dialog';

interface OverflowDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function OverflowDialog({ onConfirm, onCancel }: OverflowDialogProps): ReactElement {
  const { name } = useAppSelector(selectTargetList);
  const { targetCapacity } = useAppSelector(selectImportCapacity);
  const overflowCount = useAppSelector(selectCheckedRows).length - targetCapacity;
  const newListCount = Math.ceil(overflowCount / MAX_ENTRY_COUNT);
  const capacityText = targetCapacity === 0 ? 'is full' : `has room for ${targetCapacity}`;
  const newListsText = newListCount === 1 ? 'a new list' : `${newListCount} new lists`;

  return (
    <Dialog
      title={LIST_FULL_MESSAGE}
      message={`${name} ${capacityText}. Put the remaining ${formatPlaceCount(overflowCount)} on ${newListsText}?`}
      confirmAction={{ label: 'Add all', onPress: onConfirm }}
      onCancel={onCancel}
    />
  );
}
