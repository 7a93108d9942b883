import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { activateList, addList, renameList, selectLists } from '../../store/slices/listsSlice';
import { deleteListWithUndo } from '../../store/thunks/removals';
import { createEntryList, type EntryList } from '../../utils/lists/entryList';
import { formatPlaceCount } from '../../utils/text/countText';
import { createId } from '../../utils/wheel/random';
import { Dialog } from '../Popups/Dialog';
import { ListNameDialog } from '../Popups/ListNameDialog';
import { ListsSheet } from '../Sheets/ListsSheet';

type Step = { kind: 'browse' | 'create' } | { kind: 'rename' | 'delete'; list: EntryList };

interface ListManagerProps {
  onClose: () => void;
}

/** The sheet of lists and the dialogs that it leads to. */
export function ListManager({ onClose }: ListManagerProps): ReactElement {
  const { getRandomBytes } = useServices();
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectLists);
  const [step, setStep] = useState<Step>({ kind: 'browse' });

  function showSheet(): void {
    setStep({ kind: 'browse' });
  }

  switch (step.kind) {
    case 'browse':
      return (
        <ListsSheet
          onSelect={list => {
            dispatch(activateList(list.id));
            onClose();
          }}
          onCreate={() => setStep({ kind: 'create' })}
          onRename={list => setStep({ kind: 'rename', list })}
          onDelete={list => setStep({ kind: 'delete', list })}
          onClose={onClose}
        />
      );
    case 'create':
      return (
        <ListNameDialog
          title="New list"
          initialName=""
          otherLists={lists}
          onSave={name => {
            const list = createEntryList(createId(getRandomBytes), name);
            dispatch(addList({ list }));
            dispatch(activateList(list.id));
            onClose();
          }}
          onCancel={showSheet}
        />
      );
    case 'rename':
      return (
        <ListNameDialog
          title="Rename list"
          initialName={step.list.name}
          otherLists={lists.filter(list => list.id !== step.list.id)}
          onSave={name => {
            dispatch(renameList({ id: step.list.id, name }));
            showSheet();
          }}
          onCancel={showSheet}
        />
      );
    case 'delete':
      return (
        <Dialog
          title={`Delete ${step.list.name}?`}
          message={`It has ${formatPlaceCount(step.list.entries.length)}.`}
          confirmAction={{
            label: 'Delete',
            onPress: () => {
              dispatch(deleteListWithUndo(step.list));
              showSheet();
            },
          }}
          onCancel={showSheet}
        />
      );
  }
}
