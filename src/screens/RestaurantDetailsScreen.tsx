import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DetailRows } from '../components/Restaurant/DetailRows';
import { DirectionsButton, DirectionsHint } from '../components/Restaurant/DirectionsButton';
import { RefreshNotice } from '../components/Restaurant/RefreshNotice';
import { RestaurantImage } from '../components/Restaurant/RestaurantImage';
import { RestaurantSummary } from '../components/Restaurant/RestaurantSummary';
import { SourceAttribution } from '../components/Restaurant/SourceAttribution';
import { AppText } from '../components/UI/AppText';
import { Button } from '../components/UI/Button';
import { ButtonRow } from '../components/UI/ButtonRow';
import { Screen } from '../components/UI/Screen';
import { ScreenFooter } from '../components/UI/ScreenFooter';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { useLatestRestaurant } from '../hooks/restaurant/useLatestRestaurant';
import { useLinking } from '../hooks/useLinking';
import type { RouteProps } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { addRestaurant } from '../store/thunks/additions';
import { removeEntriesWithUndo } from '../store/thunks/removals';
import { RADII, SPACING } from '../theme';
import { formatRestaurantShareText } from '../utils/lists/shareText';

export function RestaurantDetailsScreen({
  navigation,
  route,
}: RouteProps<'RestaurantDetails'>): ReactElement {
  const { restaurant, savedEntry, refreshFailure, retryRefresh } = useLatestRestaurant(
    route.params,
  );
  const dispatch = useAppDispatch();
  const { shareText } = useLinking();
  const isFound = restaurant.source === 'found';

  return (
    <Screen>
      <ScreenHeader
        title="Details"
        actions={[
          {
            label: 'Share',
            icon: Share,
            onPress: () => shareText(formatRestaurantShareText(restaurant)),
          },
        ]}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {refreshFailure && <RefreshNotice failure={refreshFailure} onRetry={retryRefresh} />}
        <RestaurantImage restaurant={restaurant} iconSize={72} style={styles.image} />
        <View>
          <AppText role="heading" variant="title">
            {restaurant.name}
          </AppText>
          <RestaurantSummary restaurant={restaurant} />
        </View>
        <DetailRows restaurant={restaurant} notes={savedEntry?.notes ?? null} />
        {isFound && <SourceAttribution />}
      </ScrollView>
      <ScreenFooter>
        <DirectionsHint restaurant={restaurant} />
        <ButtonRow>
          <DirectionsButton restaurant={restaurant} />
          {isFound && !savedEntry && (
            <Button
              label="Add to wheel"
              icon={Plus}
              onPress={() => dispatch(addRestaurant(restaurant))}
            />
          )}
          {isFound && savedEntry && (
            <Button
              label="Remove from wheel"
              onPress={() => dispatch(removeEntriesWithUndo([savedEntry]))}
            />
          )}
          {!isFound && savedEntry && (
            <Button
              label="Edit"
              icon={Pencil}
              onPress={() => navigation.navigate('EntryForm', { entryId: savedEntry.id })}
            />
          )}
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADII.card },
});
