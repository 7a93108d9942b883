import type { ReactElement } from 'react';

import { PlaceForm } from '../components/Lists/PlaceForm';
import { Notice } from '../components/UI/Notice';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { usePlaceForm } from '../hooks/lists/usePlaceForm';
import type { RouteProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectTargetList } from '../store/selectors/listImport';
import { chooseRowRestaurant, editRow, selectReviewRows } from '../store/slices/listImportSlice';
import type { CustomEntryInput } from '../utils/lists/wheelEntry';
import type { FoundSnapshot } from '../utils/restaurant/restaurantSnapshot';

export function ImportRowFormScreen({
  navigation,
  route,
}: RouteProps<'ImportRowForm'>): ReactElement {
  const { rowId } = route.params;
  const dispatch = useAppDispatch();
  const row = useAppSelector(selectReviewRows)[rowId];
  const targetList = useAppSelector(selectTargetList);
  const { name = '', category = '', address = '', notes = '' } = row?.place ?? {};
  const formState = usePlaceForm({ name, category, address, notes });

  function saveRow(input: CustomEntryInput, restaurant: FoundSnapshot | null): void {
    dispatch(editRow({ rowId, input }));
    if (restaurant) {
      dispatch(chooseRowRestaurant({ rowId, restaurant }));
    }
    formState.allowLeaving();
    navigation.goBack();
  }

  const rejectAction = {
    label: 'Not this one',
    onPress: () => dispatch(chooseRowRestaurant({ rowId, restaurant: null })),
  };

  return (
    <PlaceForm
      state={formState}
      header={<ScreenHeader title="Edit place" />}
      notice={
        row?.restaurant && (
          <Notice tone="success" message={`Found for “${name}”`} action={rejectAction} />
        )
      }
      foundRestaurant={row?.restaurant ?? null}
      otherEntries={targetList.entries}
      onSave={saveRow}
    />
  );
}
