import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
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
import { useLinking } from '../hooks/useLinking';
import type { RouteProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectQuickSpinFilters } from '../store/slices/quickSpinSlice';
import { selectUnit } from '../store/slices/settingsSlice';
import { SPACING } from '../theme';
import { formatResultShareText } from '../utils/lists/shareText';
import { formatActiveFilters } from '../utils/search/searchFilters';

export function SpinResultScreen({ navigation, route }: RouteProps<'SpinResult'>): ReactElement {
  const { entry, wheelKind, selectionKind } = route.params;
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const now = useCurrentTime();
  const { shareText } = useLinking();
  const { restaurant, savedEntry, refreshFailure } = useLatestRestaurant(entry);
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
        // Another entry starts at the top.
        key={entry.id}
        bounces={false}
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.content}
      >
        <SpinResultHeader
          name={restaurant.name}
          selectionKind={selectionKind}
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
          <SpinResultActions result={route.params} restaurant={restaurant} now={now} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
