import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailRows } from '../components/Restaurant/DetailRows';
import { DetailsActions } from '../components/Restaurant/DetailsActions';
import { FeatureBadges } from '../components/Restaurant/FeatureBadges';
import { RefreshNotice } from '../components/Restaurant/RefreshNotice';
import { RestaurantBanner } from '../components/Restaurant/RestaurantBanner';
import { RestaurantPage } from '../components/Restaurant/RestaurantPage';
import { RestaurantSummary } from '../components/Restaurant/RestaurantSummary';
import { RestaurantTiles } from '../components/Restaurant/RestaurantTiles';
import { SourceAttribution } from '../components/Restaurant/SourceAttribution';
import { UnconfirmedHint } from '../components/Restaurant/UnconfirmedHint';
import { AppText } from '../components/UI/AppText';
import { Screen } from '../components/UI/Screen';
import { type HeaderAction, ScreenHeader } from '../components/UI/ScreenHeader';
import { useLatestRestaurant } from '../hooks/restaurant/useLatestRestaurant';
import { useUserFix } from '../hooks/restaurant/useUserFix';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useLinking } from '../hooks/useLinking';
import type { RouteProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectVisitTime } from '../store/selectors/eligibility';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../theme';
import { formatRestaurantShareText } from '../utils/lists/shareText';

export function RestaurantDetailsScreen({
  navigation,
  route,
}: RouteProps<'RestaurantDetails'>): ReactElement {
  const { restaurant, savedEntry, refreshFailure, retryRefresh } = useLatestRestaurant(
    route.params,
  );
  const { shareText } = useLinking();
  const now = useCurrentTime();
  const visitTime = useAppSelector(state => selectVisitTime(state, now));
  const userFix = useUserFix(now);

  const headerActions: HeaderAction[] = [
    {
      label: 'Share',
      icon: Share,
      onPress: () => shareText(formatRestaurantShareText(restaurant)),
    },
  ];
  if (savedEntry?.source === 'custom') {
    headerActions.unshift({
      label: 'Edit',
      icon: Pencil,
      onPress: () => navigation.navigate('EntryForm', { entryId: savedEntry.id }),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Details" actions={headerActions} />
      <RestaurantPage actions={<DetailsActions restaurant={restaurant} savedEntry={savedEntry} />}>
        <View style={styles.content}>
          {refreshFailure && <RefreshNotice failure={refreshFailure} onRetry={retryRefresh} />}
          <RestaurantBanner restaurant={restaurant} userFix={userFix} style={styles.banner} />
          <View>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {restaurant.name}
            </AppText>
            <RestaurantSummary restaurant={restaurant} userFix={userFix} />
          </View>
          <UnconfirmedHint restaurant={restaurant} />
          <FeatureBadges restaurant={restaurant} />
          <RestaurantTiles restaurant={restaurant} savedEntry={savedEntry} />
          <DetailRows restaurant={restaurant} savedEntry={savedEntry} visitTime={visitTime} />
          {restaurant.source === 'found' && <SourceAttribution />}
        </View>
      </RestaurantPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.lg },
  banner: { borderRadius: RADII.card },
});
