import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { useColors } from '../../hooks/useColors';
import { useAppSelector } from '../../store/hooks';
import { selectListRemovals } from '../../store/selectors/removals';
import { selectActiveList, selectLists } from '../../store/slices/listsSlice';
import { SPACING } from '../../theme';
import { type EntryList, LIST_LIMIT_MESSAGE, MAX_LIST_COUNT } from '../../utils/lists/entryList';
import { formatPlaceCount } from '../../utils/text/countText';
import { RestoreButton } from '../Lists/RestoreButton';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Notice } from '../UI/Notice';
import { TouchTarget } from '../UI/TouchTarget';

interface ListsSheetProps {
  onSelect: (list: EntryList) => void;
  onCreate: () => void;
  onRename: (list: EntryList) => void;
  onDelete: (list: EntryList) => void;
  onClose: () => void;
}

export function ListsSheet({
  onSelect,
  onCreate,
  onRename,
  onDelete,
  onClose,
}: ListsSheetProps): ReactElement {
  const colors = useColors();
  const lists = useAppSelector(selectLists);
  const activeList = useAppSelector(selectActiveList);
  const listRemovals = useAppSelector(selectListRemovals);

  return (
    <Sheet title="Your lists" onClose={onClose}>
      {lists.map(list => {
        const isActive = list.id === activeList.id;
        const countLabel = formatPlaceCount(list.entries.length);
        return (
          <View key={list.id} style={[styles.row, { borderColor: colors.border }]}>
            <TouchTarget
              role="radio"
              aria-label={`${list.name}, ${countLabel}`}
              aria-checked={isActive}
              onPress={() => onSelect(list)}
              style={styles.option}
            >
              <Icon
                icon={isActive ? CircleCheck : Circle}
                color={isActive ? 'badge' : 'mutedText'}
                size="large"
              />
              <View style={styles.text}>
                <AppText variant="bodyStrong">{list.name}</AppText>
                <AppText variant="caption" color="mutedText">
                  {countLabel}
                </AppText>
              </View>
            </TouchTarget>
            <IconButton
              icon={Pencil}
              label={`Rename ${list.name}`}
              color="mutedText"
              size="medium"
              onPress={() => onRename(list)}
            />
            {lists.length > 1 && (
              <IconButton
                icon={Trash}
                label={`Delete ${list.name}`}
                color="mutedText"
                size="medium"
                onPress={() => onDelete(list)}
              />
            )}
          </View>
        );
      })}
      <View style={styles.footer}>
        {listRemovals.map(removal => (
          <RestoreButton key={removal.item.id} removals={[removal]} />
        ))}
        {lists.length < MAX_LIST_COUNT ? (
          <Button label="New list" icon={Plus} onPress={onCreate} />
        ) : (
          <Notice message={LIST_LIMIT_MESSAGE} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  footer: { marginTop: SPACING.sm },
});
