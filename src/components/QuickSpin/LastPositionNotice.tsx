import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQuickSpinLocationFailure, startQuickSpin } from '../../store/slices/quickSpinSlice';
import { SPACING } from '../../theme';
import { LocationFallbackNotice } from '../Search/LocationFailureViews';

/** Renders nothing unless the latest quick spin searched around the last known position. */
export function LastPositionNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const locationFailure = useAppSelector(selectQuickSpinLocationFailure);

  function restartQuickSpin(): void {
    navigation.popTo('Wheel');
    dispatch(startQuickSpin());
  }

  return (
    locationFailure && (
      <View style={styles.notice}>
        <LocationFallbackNotice failure={locationFailure} onRetry={restartQuickSpin} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
