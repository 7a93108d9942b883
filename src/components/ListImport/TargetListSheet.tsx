import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTargetList } from '../../store/selectors/listImport';
import { chooseTargetList } from '../../store/slices/listImportSlice';
import { selectLists } from '../../store/slices/listsSlice';
import { LIST_LIMIT_MESSAGE, MAX_ENTRY_COUNT, MAX_LIST_COUNT } from '../../utils/lists/entryList';
import { ListNameDialog } from '../Popups/ListNameDialog';
import { Sheet } from '../Sheets/Sheet';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';
import { Notice } from '../UI/Notice';

interface TargetListSheetProps {
  onClose: () => void;
}

export function TargetListSheet({ onClose }: TargetListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectLists);
  const targetList = useAppSelector(selectTargetList);
  const [isNamingList, setIsNamingList] = useState(false);

  function chooseList(name: string): void {
    dispatch(chooseTargetList(name));
    onClose();
  }

  if (isNamingList) {
    return (
      <ListNameDialog
        title="New list"
        initialName={targetList.id === null ? targetList.name : ''}
        otherLists={lists}
        onSave={chooseList}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title="Add to" onClose={onClose}>
      <View role="radiogroup" aria-label="Lists">
        {lists.map(list => (
          <ListRow
            key={list.id}
            role="radio"
            aria-checked={list.id === targetList.id}
            label={list.name}
            description={`${list.entries.length} of ${MAX_ENTRY_COUNT} places`}
            accessory={list.id === targetList.id && <Icon icon={Check} color="badge" />}
            onPress={() => chooseList(list.name)}
          />
        ))}
      </View>
      {lists.length < MAX_LIST_COUNT ? (
        <ListRow icon={Plus} label="New list" onPress={() => setIsNamingList(true)} />
      ) : (
        <Notice message={LIST_LIMIT_MESSAGE} />
      )}
    </Sheet>
  );
}
