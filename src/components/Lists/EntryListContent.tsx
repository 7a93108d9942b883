import { useIsFocused } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EntryListToolbar } from './EntryListToolbar';
import { EntryRow } from './EntryRow';
import { FindHoursButton } from './FindHoursButton';
import { RestoreButton } from './RestoreButton';
import { useNewEntries } from '../../hooks/lists/useNewEntries';
import { useUserFix } from '../../hooks/restaurant/useUserFix';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useWheelContent } from '../../hooks/wheel/useWheelContent';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntryRemovals } from '../../store/selectors/removals';
import { selectUnit } from '../../store/slices/settingsSlice';
import { refreshAllEntries } from '../../store/thunks/refreshEntries';
import { SPACING } from '../../theme';
import { isFoundEntry } from '../../utils/lists/wheelEntry';
import { formatDistanceWithOrigin } from '../../utils/restaurant/distanceText';
import type { EntryState } from '../../utils/wheel/eligibility';
import { getSegmentColors } from '../../utils/wheel/segmentColors';
import { SourceAttribution } from '../Restaurant/SourceAttribution';
import { StatusMessage } from '../UI/StatusMessage';

interface EntryListContentProps {
  /** Follows the entries. */
  children: ReactNode;
}

/** The scrolling part of My list. */
export function EntryListContent({ children }: EntryListContentProps): ReactElement {
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomPadding();
  const { list, eligibility, visitTime } = useWheelContent();
  const { entryStates, eligibleStates, skippedStates } = eligibility;
  const removals = useAppSelector(selectEntryRemovals);
  const unit = useAppSelector(selectUnit);
  const userFix = useUserFix(visitTime.now);
  const { refreshControl } = useRefreshControl(() => dispatch(refreshAllEntries()));
  const newEntries = useNewEntries(list.entries);
  const scrollView = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const shouldShowEnd = useIsFocused() && isLaidOut && newEntries.length > 0;

  useEffect(() => {
    if (shouldShowEnd) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }, [shouldShowEnd]);

  function getSegmentColor(entryState: EntryState): string | undefined {
    const index = eligibleStates.indexOf(entryState);
    return index < 0 ? undefined : getSegmentColors(index, eligibleStates.length).fill;
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="entry-list"
      refreshControl={refreshControl}
      onContentSizeChange={(_width, height) => setIsLaidOut(height > 0)}
      contentContainerStyle={styles.content}
    >
      {entryStates.length > 0 && (
        <EntryListToolbar list={list} skippedStates={skippedStates} visitTime={visitTime} />
      )}
      {entryStates.map(entryState => (
        <EntryRow
          key={entryState.entry.id}
          entryState={entryState}
          visitTime={visitTime}
          distanceText={formatDistanceWithOrigin(entryState.entry, userFix, unit)}
          segmentColor={getSegmentColor(entryState)}
          isNew={newEntries.includes(entryState.entry)}
        />
      ))}
      <View style={styles.footer}>
        {entryStates.length === 0 && (
          <StatusMessage
            icon={Utensils}
            title="Nothing on this list yet"
            description="Find restaurants that are open now, or add your own favorites."
          />
        )}
        <FindHoursButton />
        <RestoreButton removals={removals} />
        {list.entries.some(isFoundEntry) && <SourceAttribution />}
      </View>
      {children && <View style={[styles.buttons, { paddingBottom }]}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  footer: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
