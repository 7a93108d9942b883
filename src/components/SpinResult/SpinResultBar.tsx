import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinking } from '../../hooks/useLinking';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';
import { formatResultShareText } from '../../utils/lists/shareText';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { HeaderBar } from '../UI/ScreenHeader';

interface SpinResultBarProps {
  restaurant: RestaurantSnapshot;
  visitTime: VisitTime;
}

export function SpinResultBar({
  restaurant,
  visitTime: { now, plannedTime },
}: SpinResultBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { shareText } = useLinking();

  return (
    <HeaderBar>
      <IconButton icon={X} label="Close" color="onSecondary" onPress={() => navigation.goBack()} />
      {plannedTime !== null && (
        <View style={styles.plannedTime}>
          <Icon icon={Clock} color="onSecondary" />
          <AppText
            variant="bodyMedium"
            color="onSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.plannedTimeText}
          >
            {`For ${formatPlannedTime(plannedTime, now)}`}
          </AppText>
        </View>
      )}
      <IconButton
        icon={Share}
        label="Share"
        color="onSecondary"
        onPress={() => shareText(formatResultShareText(restaurant))}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  plannedTime: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  plannedTimeText: { flexShrink: 1 },
});
