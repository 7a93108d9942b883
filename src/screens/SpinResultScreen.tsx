import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestaurantPage } from '../components/Restaurant/RestaurantPage';
import { SourceAttribution } from '../components/Restaurant/SourceAttribution';
import { QuickSpinCaption } from '../components/SpinResult/QuickSpinCaption';
import { SaveWheelButton } from '../components/SpinResult/SaveWheelButton';
import { SpinResultActions } from '../components/SpinResult/SpinResultActions';
import { SpinResultBar } from '../components/SpinResult/SpinResultBar';
import { SpinResultCard } from '../components/SpinResult/SpinResultCard';
import { SpinResultHeader } from '../components/SpinResult/SpinResultHeader';
import { Screen } from '../components/UI/Screen';
import { useLatestRestaurant } from '../hooks/restaurant/useLatestRestaurant';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { usePick } from '../hooks/wheel/usePick';
import type { RouteParams, RouteProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectVisitTime } from '../store/selectors/eligibility';
import { SPACING } from '../theme';

export function SpinResultScreen({ route: { params } }: RouteProps<'SpinResult'>): ReactElement {
  // A pick without a spin changes the parameters of the open screen.
  return <SpinResult key={params.entryId} {...params} />;
}

function SpinResult({ entryId, pickKind }: RouteParams['SpinResult']): ReactElement {
  const now = useCurrentTime();
  const visitTime = useAppSelector(state => selectVisitTime(state, now));
  const pick = usePick(entryId, pickKind, now);
  const isTemporary = pick.wheelKind === 'temporary';
  const { restaurant, savedEntry } = useLatestRestaurant({ entryId }, { isFresh: isTemporary });

  const actions = (
    <SpinResultActions
      pick={pick}
      restaurant={restaurant}
      savedEntry={savedEntry}
      visitTime={visitTime}
    />
  );

  return (
    <Screen backgroundColor="secondary">
      <SpinResultBar restaurant={restaurant} visitTime={visitTime} />
      <RestaurantPage actions={actions} bounces={false}>
        <SpinResultHeader
          label={pick.label}
          name={restaurant.name}
          hasConfetti={pickKind === 'spin'}
        >
          {isTemporary && <QuickSpinCaption />}
        </SpinResultHeader>
        <View style={styles.body}>
          <SpinResultCard restaurant={restaurant} savedEntry={savedEntry} visitTime={visitTime} />
          {restaurant.source === 'found' && <SourceAttribution />}
          {isTemporary && pick.canReject && <SaveWheelButton />}
        </View>
      </RestaurantPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg },
});
