import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../../services/toast';
import { useAppDispatch } from '../../store/hooks';
import { activateList } from '../../store/slices/listsSlice';
import { saveTemporaryWheel } from '../../store/thunks/additions';
import { shortenName } from '../../utils/lists/shortName';
import { Button } from '../UI/Button';

/** Saves the temporary wheel as a new list. */
export function SaveWheelButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);

  function openList(listId: string): void {
    dispatch(activateList(listId));
    navigation.popTo('Wheel');
  }

  function saveWheel(): void {
    const list = dispatch(saveTemporaryWheel());
    if (list) {
      setIsSaved(true);
      showToast(`Saved as ${shortenName(list.name)}`, {
        action: { label: 'Open', onPress: () => openList(list.id) },
      });
    }
  }

  return (
    <Button
      label={isSaved ? 'Wheel saved' : 'Save wheel as a list'}
      icon={isSaved ? ListCheck : ListPlus}
      variant="text"
      isDisabled={isSaved}
      onPress={saveWheel}
    />
  );
}
