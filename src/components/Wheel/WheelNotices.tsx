import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEligibility } from '../../hooks/wheel/useEligibility';
import { useAppDispatch } from '../../store/hooks';
import { endSkips } from '../../store/slices/listsSlice';
import { skipUnavailableEntries } from '../../store/thunks/skips';
import { SPACING } from '../../theme';
import { hasEnoughToSpin } from '../../utils/lists/entryList';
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
  const { eligibleEntries, unavailableStates, skippedStates } = useEligibility(now);
  const canSpin = hasEnoughToSpin(eligibleEntries);

  return (
    <View aria-hidden={isHidden} style={[styles.notices, isHidden && styles.hidden]}>
      {!canSpin && (
        <AppText variant="lead" color="onSecondary" isCentered>
          Add at least two restaurants to spin
        </AppText>
      )}
      {!canSpin && skippedStates.length > 0 && (
        <Notice
          icon={EyeOff}
          message={`${formatSubject(skippedStates.length)} skipped`}
          action={{
            label: 'Bring back',
            onPress: () => dispatch(endSkips(skippedStates.map(({ entry }) => entry.id))),
          }}
        />
      )}
      {canSpin && unavailableStates.length > 0 && (
        <Notice
          icon={Clock}
          message={`${formatSubject(unavailableStates.length)} closed now`}
          action={{
            label: unavailableStates.length === 1 ? 'Skip it' : 'Skip them',
            onPress: () => dispatch(skipUnavailableEntries()),
          }}
        />
      )}
      {canSpin && unavailableStates.length === 0 && <ExpiredHoursNotice now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
