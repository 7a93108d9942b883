import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SourceAttribution } from '../components/Restaurant/SourceAttribution';
import { SpinResultActions } from '../components/SpinResult/SpinResultActions';
import { SpinResultCard } from '../components/SpinResult/SpinResultCard';
import { SpinResultHeader } from '../components/SpinResult/SpinResultHeader';
import { IconButton } from '../components/UI/IconButton';
import { Screen } from '../components/UI/Screen';
import { HeaderBar } from '../components/UI/ScreenHeader';
import { useLatestRestaurant } from '../hooks/restaurant/useLatestRestaurant';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useColors } from '../hooks/useColors';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useLastDefined } from '../hooks/useLastDefined';
import { useLinking } from '../hooks/useLinking';
import { type RouteProps, useAppNavigation } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectEligibility } from '../store/selectors/eligibility';
import { selectEntry } from '../store/selectors/restaurantSnapshot';
import { selectQuickSpinEntries, selectQuickSpinFilters } from '../store/slices/quickSpinSlice';
import { selectUnit } from '../store/slices/settingsSlice';
import { SPACING } from '../theme';
import { hasEnoughToSpin } from '../utils/lists/entryList';
import { formatResultShareText } from '../utils/lists/shareText';
import type { WheelEntry } from '../utils/lists/wheelEntry';
import { formatActiveFilters } from '../utils/search/searchFilters';
import type { WheelKind } from '../utils/wheel/eligibility';

export function SpinResultScreen({ route }: RouteProps<'SpinResult'>): ReactElement | undefined {
  const entry = useLastDefined(useAppSelector(state => selectEntry(state, route.params)));
  return entry && <SpinResult key={entry.id} entry={entry} />;
}

function SpinResult({ entry }: { entry: WheelEntry }): ReactElement {
  const navigation = useAppNavigation();
  const isTemporary = useAppSelector(selectQuickSpinEntries).some(({ id }) => id === entry.id);
  const [wheelKind] = useState<WheelKind>(isTemporary ? 'temporary' : 'saved');
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const now = useCurrentTime();
  const { shareText } = useLinking();
  const { restaurant, savedEntry, refreshFailure } = useLatestRestaurant({ entryId: entry.id });
  const { eligibleEntries } = useAppSelector(state =>
    selectEligibility(state, { wheelKind, now, replacesLastPick: true }),
  );
  const quickSpinFilters = useAppSelector(selectQuickSpinFilters);
  const unit = useAppSelector(selectUnit);

  return (
    <Screen backgroundColor="secondary">
      <HeaderBar>
        <IconButton
          icon={X}
          label="Close"
          color="onSecondary"
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon={Share}
          label="Share"
          color="onSecondary"
          onPress={() => shareText(formatResultShareText(restaurant))}
        />
      </HeaderBar>
      <ScrollView
        bounces={false}
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.content}
      >
        <SpinResultHeader
          name={restaurant.name}
          selectionKind={hasEnoughToSpin(eligibleEntries) ? 'spin' : 'lastEntry'}
          filtersLabel={
            wheelKind === 'temporary' ? formatActiveFilters(quickSpinFilters, unit) : ''
          }
        />
        <View style={[styles.body, { paddingBottom }]}>
          <SpinResultCard
            restaurant={restaurant}
            notes={savedEntry?.notes ?? null}
            isUnlisted={refreshFailure === 'unlisted'}
            now={now}
          />
          {entry.source === 'found' && <SourceAttribution />}
          <SpinResultActions
            entry={entry}
            restaurant={restaurant}
            wheelKind={wheelKind}
            wheelEntries={eligibleEntries}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
