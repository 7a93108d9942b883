import { MAX_BATCH_SIZE } from '@noshwheel/contract';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type MatchActions, MatchSummary } from './MatchSummary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasImportedCoordinates, selectRowsToMatch } from '../../store/selectors/listImport';
import { selectIsOffline } from '../../store/slices/deviceSlice';
import { matchCheckedRows, type MatchOutcome } from '../../store/thunks/matchPlaces';
import { SPACING } from '../../theme';
import { ApiFailureNotice } from '../Search/ApiFailureNotice';
import { LocationFallbackNotice } from '../Search/LocationFailureViews';
import { NameSearchCenterChip } from '../Search/NameSearchCenter';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';

/** Offers to look up the checked rows, and reports the outcome. */
export function MatchPanel({ onChooseCity, onChooseBranch }: MatchActions): ReactElement {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const rowCount = useAppSelector(selectRowsToMatch).length;
  const hasImportedCoordinates = useAppSelector(selectHasImportedCoordinates);
  const [outcome, setOutcome] = useState<MatchOutcome | { status: 'loading' } | null>(null);

  async function findRestaurants(): Promise<void> {
    setOutcome({ status: 'loading' });
    setOutcome(await dispatch(matchCheckedRows()));
  }

  function chooseCity(): void {
    setOutcome(null);
    onChooseCity();
  }

  return (
    <View style={styles.panel}>
      <MatchSummary onChooseCity={chooseCity} onChooseBranch={onChooseBranch} />
      {outcome?.status === 'success' && outcome.locationFailure && (
        <LocationFallbackNotice failure={outcome.locationFailure} onRetry={findRestaurants} />
      )}
      {rowCount > 0 && isOffline && (
        <Notice
          icon={WifiOff}
          message="You're offline. Add these now, and find their hours later."
        />
      )}
      {rowCount > 0 && !isOffline && (
        <>
          {outcome?.status === 'apiFailure' && <ApiFailureNotice failure={outcome.failure} />}
          {outcome?.status === 'noLocation' && (
            <Notice
              icon={LocateOff}
              message="We don't have your location"
              action={{ label: 'Choose a city', onPress: chooseCity }}
            />
          )}
          <Button
            label={
              rowCount > MAX_BATCH_SIZE
                ? `Find ${MAX_BATCH_SIZE} of these restaurants`
                : 'Find these restaurants'
            }
            icon={Search}
            variant="outline"
            isLoading={outcome?.status === 'loading'}
            onPress={findRestaurants}
          />
          <View style={styles.explanation}>
            <AppText variant="caption" color="mutedText" style={styles.explanationText}>
              Sends their names and locations to get hours. Notes stay on your phone.
            </AppText>
            {!hasImportedCoordinates && <NameSearchCenterChip onPress={chooseCity} />}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, marginBottom: SPACING.xs },
  explanation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  explanationText: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
