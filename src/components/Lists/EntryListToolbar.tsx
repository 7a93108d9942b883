import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import { setTakesTurns } from '../../store/slices/listsSlice';
import { unskipEntries } from '../../store/thunks/skips';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';
import { type EntryList, MAX_ENTRY_COUNT } from '../../utils/lists/entryList';
import { joinParts } from '../../utils/text/text';
import type { EntryState } from '../../utils/wheel/eligibility';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { SwitchRow } from '../UI/SwitchRow';

interface EntryListToolbarProps {
  list: EntryList;
  skippedStates: EntryState[];
  visitTime: VisitTime;
}

export function EntryListToolbar({
  list,
  skippedStates,
  visitTime: { plannedTime, now },
}: EntryListToolbarProps): ReactElement {
  const dispatch = useAppDispatch();
  const skippedIds = skippedStates.map(({ entry }) => entry.id);
  const summary = joinParts(
    [
      `${list.entries.length} of ${MAX_ENTRY_COUNT} places`,
      skippedIds.length > 0 && `${skippedIds.length} sitting out`,
    ],
    ' · ',
  );

  return (
    <View style={styles.toolbar}>
      <SwitchRow
        isCard
        label="Take turns"
        description="No repeats until every place has won"
        isOn={list.takesTurns}
        onChange={isOn => dispatch(setTakesTurns(isOn))}
      />
      {plannedTime !== null && (
        <View style={styles.notice}>
          <Notice
            icon={Clock}
            tone="brand"
            message={`Showing hours for ${formatPlannedTime(plannedTime, now)}`}
          />
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="caption" color="mutedText" style={styles.summary}>
          {summary}
        </AppText>
        {skippedIds.length > 0 && (
          <Button
            label="Bring back"
            variant="text"
            onPress={() => dispatch(unskipEntries(skippedIds))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
  notice: { marginTop: SPACING.sm },
  // As tall as the button, so no row moves under the finger when "Bring back" appears.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  summary: { flexGrow: 1, maxWidth: '100%' },
});
