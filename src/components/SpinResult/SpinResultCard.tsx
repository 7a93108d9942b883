import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUserFix } from '../../hooks/restaurant/useUserFix';
import { SPACING } from '../../theme';
import { getVisitOpenStatus } from '../../utils/hours/openStatus';
import type { VisitTime } from '../../utils/hours/visitTime';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { FeatureBadges } from '../Restaurant/FeatureBadges';
import { IconLine } from '../Restaurant/IconLine';
import { OPEN_STATUS_COLORS } from '../Restaurant/openStatusColors';
import { RestaurantBanner } from '../Restaurant/RestaurantBanner';
import { RestaurantSummary } from '../Restaurant/RestaurantSummary';
import { RestaurantTiles } from '../Restaurant/RestaurantTiles';
import { UnconfirmedHint } from '../Restaurant/UnconfirmedHint';
import { Card } from '../UI/Card';

/** In a shorter window, at the default text size, the banner pushes the open status out of view. */
const MIN_WINDOW_HEIGHT_FOR_BANNER = 600;

interface StatusLineProps {
  restaurant: RestaurantSnapshot;
  visitTime: VisitTime;
}

interface SpinResultCardProps extends StatusLineProps {
  savedEntry: WheelEntry | undefined;
}

export function SpinResultCard({
  restaurant,
  savedEntry,
  visitTime,
}: SpinResultCardProps): ReactElement {
  const userFix = useUserFix(visitTime.now);
  const { height, fontScale } = useWindowDimensions();
  const hasBanner = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_BANNER;

  return (
    <Card>
      {hasBanner && <RestaurantBanner restaurant={restaurant} userFix={userFix} />}
      <View style={styles.lines}>
        <RestaurantSummary restaurant={restaurant} userFix={userFix} />
        <StatusLine restaurant={restaurant} visitTime={visitTime} />
        {restaurant.address !== null && <IconLine icon={MapPin} text={restaurant.address} />}
        {savedEntry && savedEntry.notes !== null && (
          <IconLine icon={StickyNote} text={savedEntry.notes} />
        )}
        <UnconfirmedHint restaurant={restaurant} />
        <FeatureBadges restaurant={restaurant} />
        <RestaurantTiles restaurant={restaurant} savedEntry={savedEntry} />
      </View>
    </Card>
  );
}

function StatusLine({ restaurant, visitTime }: StatusLineProps): ReactElement {
  if (restaurant.source === 'custom') {
    return <IconLine icon={Pencil} text="One of your own" />;
  }
  if (restaurant.isUnlisted) {
    return <IconLine icon={MapPinOff} text="No longer listed" color="warning" />;
  }
  const { kind, label } = getVisitOpenStatus(restaurant, visitTime);
  return <IconLine icon={Clock} text={label} color={OPEN_STATUS_COLORS[kind]} />;
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm, padding: 14 },
});
