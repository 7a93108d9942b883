import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEntryActions } from '../../hooks/lists/useEntryActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEntries, setExclusions } from '../../store/slices/listsSlice';
import { SPACING } from '../../theme';
import { hasEnoughToSpin } from '../../utils/lists/entryList';
import { createClosedExclusions, getIncludedEntries } from '../../utils/lists/skip';
import { formatPlaceCount } from '../../utils/text/countText';
import { ExpiredHoursNotice } from '../Lists/ExpiredHoursNotice';
import { AppText } from '../UI/AppText';
import { Notice } from '../UI/Notice';

interface WheelNoticesProps {
  now: number;
  /** Hidden notices keep their space, so the wheel does not move when a spin starts. */
  isHidden: boolean;
}

function formatSubject(count: number): string {
  return `${formatPlaceCount(count)} ${count === 1 ? 'is' : 'are'}`;
}

/** What to know about the active list before spinning it. */
export function WheelNotices({ now, isHidden }: WheelNoticesProps): ReactElement {
  const dispatch = useAppDispatch();
  const { includeEntries } = useEntryActions();
  const entries = useAppSelector(selectEntries);
  const includedEntries = getIncludedEntries(entries, now);
  const excludedCount = entries.length - includedEntries.length;
  const closedExclusions = createClosedExclusions(includedEntries, now);
  const canSpin = hasEnoughToSpin(includedEntries);

  return (
    <View aria-hidden={isHidden} style={[styles.notices, isHidden && styles.hidden]}>
      {!canSpin && (
        <AppText variant="lead" color="onSecondary" isCentered>
          Add at least two restaurants to spin
        </AppText>
      )}
      {!canSpin && excludedCount > 0 && (
        <Notice
          icon={EyeOff}
          message={`${formatSubject(excludedCount)} skipped`}
          action={{ label: 'Bring back', onPress: () => includeEntries(entries) }}
        />
      )}
      {canSpin && closedExclusions.length > 0 && (
        <Notice
          icon={Clock}
          message={`${formatSubject(closedExclusions.length)} closed now`}
          action={{
            label: closedExclusions.length === 1 ? 'Skip it' : 'Skip them',
            onPress: () => dispatch(setExclusions(closedExclusions)),
          }}
        />
      )}
      {canSpin && closedExclusions.length === 0 && (
        <ExpiredHoursNotice entries={entries} now={now} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
