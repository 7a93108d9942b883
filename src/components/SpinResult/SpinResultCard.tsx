import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { type ColorToken, SPACING } from '../../theme';
import { getOpenStatus } from '../../utils/hours/openStatus';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { OPEN_STATUS_COLORS } from '../Restaurant/openStatusColors';
import { RestaurantImage } from '../Restaurant/RestaurantImage';
import { RestaurantSummary } from '../Restaurant/RestaurantSummary';
import { AppText } from '../UI/AppText';
import { Card } from '../UI/Card';
import { Icon, type IconComponent } from '../UI/Icon';

interface SpinResultCardProps {
  restaurant: RestaurantSnapshot;
  notes: string | null;
  isUnlisted: boolean;
  now: number;
}

interface IconLineProps {
  icon: IconComponent;
  text: string;
  color?: ColorToken;
}

export function SpinResultCard({
  restaurant,
  notes,
  isUnlisted,
  now,
}: SpinResultCardProps): ReactElement {
  // In a short window, the image would push Directions off the screen.
  const hasImage = !useIsWindowShort();

  function getStatusLine(): IconLineProps {
    if (restaurant.source === 'custom') {
      return { icon: Pencil, text: 'One of your own' };
    }
    if (isUnlisted) {
      return { icon: MapPinOff, text: 'No longer listed', color: 'warning' };
    }
    const { kind, label } = getOpenStatus(restaurant, now);
    return { icon: Clock, text: label, color: OPEN_STATUS_COLORS[kind] };
  }

  return (
    <Card>
      {hasImage && <RestaurantImage restaurant={restaurant} iconSize={60} style={styles.image} />}
      <View style={styles.lines}>
        <RestaurantSummary restaurant={restaurant} />
        <IconLine {...getStatusLine()} />
        {restaurant.address !== null && <IconLine icon={MapPin} text={restaurant.address} />}
        {notes !== null && <IconLine icon={StickyNote} text={notes} />}
      </View>
    </Card>
  );
}

function IconLine({ icon, text, color = 'mutedText' }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} size="small" />
      <AppText color={color} style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { height: 140 },
  lines: { gap: 6, padding: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
});
