import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MatchPanel } from './MatchPanel';
import type { MatchActions } from './MatchSummary';
import { ReviewListRow } from './ReviewListRow';
import { useAppSelector } from '../../store/hooks';
import {
  selectClassifiedRows,
  selectMatchCounts,
  selectTargetList,
} from '../../store/selectors/listImport';
import { SPACING } from '../../theme';
import { SourceAttribution } from '../Restaurant/SourceAttribution';
import { AppText } from '../UI/AppText';

/** Checking a row does not move it between the two sections. */
export function ReviewList({ onChooseCity, onChooseBranch }: MatchActions): ReactElement {
  const classifiedRows = useAppSelector(selectClassifiedRows);
  const { name: listName } = useAppSelector(selectTargetList);
  const { answeredCount } = useAppSelector(selectMatchCounts);
  const firstOmittedRow = classifiedRows.find(item => item.omissionReason !== null);
  const orderedRows = useMemo(
    () => [
      ...classifiedRows.filter(item => item.omissionReason === null),
      ...classifiedRows.filter(item => item.omissionReason !== null),
    ],
    [classifiedRows],
  );

  return (
    <FlatList
      data={orderedRows}
      keyExtractor={({ row }) => String(row.id)}
      renderItem={({ item }) => (
        <>
          {item === firstOmittedRow && (
            <AppText role="heading" variant="bodyMedium" color="mutedText" style={styles.heading}>
              Left out
            </AppText>
          )}
          <ReviewListRow {...item} listName={listName} onChooseBranch={onChooseBranch} />
        </>
      )}
      ListHeaderComponent={
        <MatchPanel onChooseCity={onChooseCity} onChooseBranch={onChooseBranch} />
      }
      ListFooterComponent={answeredCount > 0 ? <SourceAttribution /> : null}
      ListFooterComponentStyle={styles.attribution}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  attribution: { marginTop: SPACING.sm },
  heading: { marginTop: SPACING.lg },
});
