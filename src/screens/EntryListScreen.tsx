import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AddEntryButtons } from '../components/Lists/AddEntryButtons';
import { EntryListToolbar } from '../components/Lists/EntryListToolbar';
import { EntryRow } from '../components/Lists/EntryRow';
import { Dialog } from '../components/Popups/Dialog';
import { SourceAttribution } from '../components/Restaurant/SourceAttribution';
import { EntryOptionsSheet } from '../components/Sheets/EntryOptionsSheet';
import { Screen } from '../components/UI/Screen';
import { ScreenFooter } from '../components/UI/ScreenFooter';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { StatusMessage } from '../components/UI/StatusMessage';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useEligibility } from '../hooks/wheel/useEligibility';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectActiveList } from '../store/slices/listsSlice';
import { refreshAllEntries } from '../store/thunks/refreshEntries';
import { removeEntriesWithUndo } from '../store/thunks/removals';
import { SPACING } from '../theme';
import type { WheelEntry } from '../utils/lists/wheelEntry';
import { formatPlaceCount } from '../utils/text/countText';
import { getSegmentColors } from '../utils/wheel/segmentColors';

export function EntryListScreen(): ReactElement {
  const list = useAppSelector(selectActiveList);
  const now = useCurrentTime();
  const dispatch = useAppDispatch();
  const [optionsEntryId, setOptionsEntryId] = useState<string | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const optionsEntry = list.entries.find(entry => entry.id === optionsEntryId);
  const { entryStates, eligibleEntries } = useEligibility(now);
  const isEmpty = list.entries.length === 0;

  const { refreshControl } = useRefreshControl(() => dispatch(refreshAllEntries()));

  function getSegmentColor(entry: WheelEntry): string | undefined {
    const index = eligibleEntries.indexOf(entry);
    return index < 0 ? undefined : getSegmentColors(index, eligibleEntries.length).fill;
  }

  function clearEntries(): void {
    setIsConfirmingClear(false);
    dispatch(removeEntriesWithUndo(list.entries));
  }

  const overlay = optionsEntry ? (
    <EntryOptionsSheet
      entry={optionsEntry}
      isSkipped={!eligibleEntries.includes(optionsEntry)}
      onClose={() => setOptionsEntryId(null)}
    />
  ) : (
    isConfirmingClear && (
      <Dialog
        title={`Clear ${list.name}?`}
        message={`This removes ${formatPlaceCount(list.entries.length)} from the wheel.`}
        confirmAction={{ label: 'Clear all', onPress: clearEntries }}
        onCancel={() => setIsConfirmingClear(false)}
      />
    )
  );

  return (
    <Screen overlay={overlay}>
      <ScreenHeader
        title={list.name}
        actions={isEmpty ? [] : [{ label: 'Clear all', onPress: () => setIsConfirmingClear(true) }]}
      />
      <ScrollView
        testID="entry-list"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <EntryListToolbar list={list} />
        {entryStates.map(({ entry, skip }) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            skip={skip}
            segmentColor={getSegmentColor(entry)}
            now={now}
            onShowOptions={() => setOptionsEntryId(entry.id)}
          />
        ))}
        <View style={styles.footer}>
          {isEmpty && (
            <StatusMessage
              icon={Utensils}
              title="Nothing on this list yet"
              description="Find restaurants that are open now, or add your own favorites."
            />
          )}
          {list.entries.some(entry => entry.source === 'found') && <SourceAttribution />}
        </View>
      </ScrollView>
      <ScreenFooter>
        <AddEntryButtons customEntryVariant="primary" />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
