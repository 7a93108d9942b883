import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { activateList } from '../../store/slices/listsSlice';
import { saveTemporaryWheel } from '../../store/thunks/additions';
import type { EntryList } from '../../utils/lists/entryList';
import { shortenName } from '../../utils/lists/shortName';
import { Button } from '../UI/Button';

/** Saves the temporary wheel as a new list, and then offers to open that list. */
export function SaveWheelButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [savedList, setSavedList] = useState<EntryList | null>(null);
  useAnnouncement(savedList && `Saved as ${savedList.name}`);

  function openList({ id }: EntryList): void {
    dispatch(activateList(id));
    navigation.popTo('Wheel');
  }

  return (
    <Button
      label={savedList ? `Saved · Open ${shortenName(savedList.name)}` : 'Save wheel as a list'}
      icon={savedList ? ListCheck : ListPlus}
      variant="text"
      onPress={
        savedList ? () => openList(savedList) : () => setSavedList(dispatch(saveTemporaryWheel()))
      }
    />
  );
}
