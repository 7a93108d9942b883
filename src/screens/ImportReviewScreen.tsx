import { type ReactElement, useState } from 'react';

import { BranchSheet } from '../components/ListImport/BranchSheet';
import { OverflowDialog } from '../components/ListImport/OverflowDialog';
import { ReviewFooter } from '../components/ListImport/ReviewFooter';
import { ReviewList } from '../components/ListImport/ReviewList';
import { TargetListSheet } from '../components/ListImport/TargetListSheet';
import { DiscardDialog } from '../components/Popups/DiscardDialog';
import { NameSearchCenterSheet } from '../components/Search/NameSearchCenter';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { LIST_NAVIGATION_STATE, type RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCheckedRows, selectClassifiedRows } from '../store/selectors/listImport';
import {
  resetCheckedRows,
  selectHasReviewEdits,
  uncheckAllRows,
} from '../store/slices/listImportSlice';
import { addCheckedRows } from '../store/thunks/addCheckedRows';
import type { ReviewRow } from '../utils/listImport/reviewRow';

const MIN_ROW_COUNT_FOR_SELECT_ALL = 10;

export function ImportReviewScreen({ navigation }: RouteProps<'ImportReview'>): ReactElement {
  const dispatch = useAppDispatch();
  const selectableRows = useAppSelector(selectClassifiedRows).filter(row => !row.omissionReason);
  const hasCheckedRows = useAppSelector(state => selectCheckedRows(state).length > 0);
  const hasEdits = useAppSelector(selectHasReviewEdits);
  const { discardPrompt, allowLeaving } = useDiscardConfirmation(hasEdits);
  const [overlayName, setOverlayName] = useState<'city' | 'targetList' | 'overflow' | null>(null);
  const [branchRow, setBranchRow] = useState<ReviewRow | null>(null);

  function addRows(): void {
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) {
      dispatch(addCheckedRows());
      allowLeaving();
      navigation.reset(LIST_NAVIGATION_STATE);
    }
  }

  const overlays = {
    city: <NameSearchCenterSheet onClose={() => setOverlayName(null)} />,
    targetList: <TargetListSheet onClose={() => setOverlayName(null)} />,
    overflow: <OverflowDialog onConfirm={addRows} onCancel={() => setOverlayName(null)} />,
  };
  const overlay =
    (discardPrompt && <DiscardDialog {...discardPrompt} />) ??
    (branchRow && <BranchSheet row={branchRow} onChangeRow={setBranchRow} />) ??
    (overlayName && overlays[overlayName]);
  const selectAllAction = hasCheckedRows
    ? { label: 'Deselect all', onPress: () => dispatch(uncheckAllRows()) }
    : { label: 'Select all', onPress: () => dispatch(resetCheckedRows()) };

  return (
    <Screen overlay={overlay}>
      <ScreenHeader
        title="Review"
        actions={selectableRows.length >= MIN_ROW_COUNT_FOR_SELECT_ALL ? [selectAllAction] : []}
      />
      <ReviewList onChooseCity={() => setOverlayName('city')} onChooseBranch={setBranchRow} />
      <ReviewFooter
        onChooseList={() => setOverlayName('targetList')}
        onAdd={addRows}
        onOverflow={() => setOverlayName('overflow')}
      />
    </Screen>
  );
}
