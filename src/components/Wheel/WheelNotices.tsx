import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EligibilityNotice } from './EligibilityNotice';
import { LastPickLink } from './LastPickLink';
import type { WheelContent } from '../../hooks/wheel/useWheelContent';
import { SPACING } from '../../theme';
import { AppText } from '../UI/AppText';

interface WheelNoticesProps extends WheelContent {
  /** Hidden notices keep their space, so nothing moves when a spin starts. */
  isHidden: boolean;
}

/** What to know about the active list before spinning it. */
export function WheelNotices({
  list,
  eligibility,
  visitTime,
  isRefreshing,
  isHidden,
}: WheelNoticesProps): ReactElement {
  return (
    <View aria-hidden={isHidden} style={[styles.notices, isHidden && styles.hidden]}>
      {eligibility.hasEnoughEntries ? (
        <EligibilityNotice
          eligibility={eligibility}
          visitTime={visitTime}
          isRefreshing={isRefreshing}
        />
      ) : (
        <AppText variant="lead" color="onSecondary" isCentered>
          Add at least two restaurants to spin
        </AppText>
      )}
      <LastPickLink list={list} now={visitTime.now} />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
