import type { SearchResult } from '@noshwheel/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { toggleRestaurant } from '../../store/thunks/additions';
import { RADII, SPACING } from '../../theme';
import { getOpenStatus } from '../../utils/hours/openStatus';
import { createFoundSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { describeRestaurant } from '../../utils/restaurant/restaurantText';
import { OPEN_STATUS_COLORS } from '../Restaurant/openStatusColors';
import { RestaurantImage } from '../Restaurant/RestaurantImage';
import { RestaurantSummary } from '../Restaurant/RestaurantSummary';
import { AppText } from '../UI/AppText';
import { Card } from '../UI/Card';
import { Checkbox } from '../UI/Checkbox';
import { TouchTarget } from '../UI/TouchTarget';

export const THUMBNAIL_SIZE = 76;

interface SearchResultRowProps {
  result: SearchResult;
  now: number;
  isOnWheel: boolean;
  /** Whether its pin was the last one tapped. */
  isSelected: boolean;
}

export const SearchResultRow = memo(function SearchResultRowContent({
  result,
  now,
  isOnWheel,
  isSelected,
}: SearchResultRowProps): ReactElement {
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectUnit);
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const restaurant = createFoundSnapshot(result, null);
  const status = getOpenStatus(result, now);

  return (
    <Card
      backgroundColor={isSelected ? 'selectedCard' : 'card'}
      borderColor={isOnWheel ? 'linkText' : 'border'}
      style={[styles.card, !hasLargeText && styles.row]}
    >
      <TouchTarget
        testID="result-card"
        aria-label={`${result.name}, ${describeRestaurant(restaurant, unit)}, ${status.label}`}
        accessibilityHint="Shows details"
        onPress={() => navigation.navigate('RestaurantDetails', { providerId: result.providerId })}
        style={styles.details}
      >
        {!hasLargeText && (
          <RestaurantImage restaurant={restaurant} iconSize={32} style={styles.thumbnail} />
        )}
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={2}>
            {result.name}
          </AppText>
          <RestaurantSummary restaurant={restaurant} isCompact />
          {result.categoryTitles.length > 0 && (
            <AppText variant="caption" color="mutedText" numberOfLines={2}>
              {result.categoryTitles.join(', ')}
            </AppText>
          )}
          <AppText variant="captionMedium" color={OPEN_STATUS_COLORS[status.kind]}>
            {status.label}
          </AppText>
        </View>
      </TouchTarget>
      <Checkbox
        label="On wheel"
        accessibilityLabel={`On wheel: ${result.name}`}
        isChecked={isOnWheel}
        isInline={hasLargeText}
        onToggle={() => dispatch(toggleRestaurant(restaurant))}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  row: { flexDirection: 'row' },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    maxWidth: '28%',
    aspectRatio: 1,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
