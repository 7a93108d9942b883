import Phone from 'lucide-react-native/icons/phone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from './ActionRow';
import { QuickSpinActions } from './QuickSpinActions';
import { SavedWheelActions } from './SavedWheelActions';
import { useRestaurantLinks } from '../../hooks/restaurant/useRestaurantLinks';
import type { ShownPick } from '../../hooks/wheel/usePick';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { getVisitOpenStatus } from '../../utils/hours/openStatus';
import type { VisitTime } from '../../utils/hours/visitTime';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { RestaurantSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { AddAddressButton } from '../Restaurant/AddAddressButton';
import { DirectionsButton } from '../Restaurant/DirectionsButton';
import { Button } from '../UI/Button';

interface SpinResultActionsProps {
  pick: ShownPick;
  restaurant: RestaurantSnapshot;
  savedEntry: WheelEntry | undefined;
  visitTime: VisitTime;
}

export function SpinResultActions({
  pick,
  restaurant,
  savedEntry,
  visitTime,
}: SpinResultActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { phone } = useRestaurantLinks(restaurant);

  /** Returns the button that precedes Directions when the restaurant is not known to be open. */
  function renderLeadingButton(): ReactElement | null {
    if (pick.canAvoidClosed) {
      const label = 'Spin without closed places';
      return <Button label={label} icon={RotateCw} isLarge onPress={pick.spinWithoutClosed} />;
    }
    const hasUnknownHours =
      restaurant.source === 'found' && getVisitOpenStatus(restaurant, visitTime).kind === 'unknown';
    if (hasUnknownHours && phone) {
      return <Button label="Call to check hours" icon={Phone} isLarge onPress={phone.open} />;
    }
    return null;
  }

  const leadingButton = renderLeadingButton();
  return (
    <View style={styles.actions}>
      {savedEntry && <AddAddressButton entry={savedEntry} />}
      {leadingButton ?? <DirectionsButton restaurant={restaurant} variant="primary" isLarge />}
      <ActionRow>
        {leadingButton && (
          <DirectionsButton restaurant={restaurant} variant="outline" hasIcon={false} />
        )}
        {pick.isOnWheel && (
          <Button
            label="View details"
            variant="outline"
            onPress={() => navigation.navigate('RestaurantDetails', { entryId: pick.entryId })}
          />
        )}
        {pick.canSpinAgain && (
          <Button
            label="Spin again"
            icon={leadingButton ? undefined : RotateCw}
            variant="outline"
            onPress={() => pick.spinAgain()}
          />
        )}
      </ActionRow>
      {pick.wheelKind === 'saved' && savedEntry && (
        <SavedWheelActions pick={pick} entry={savedEntry} visitTime={visitTime} />
      )}
      {pick.wheelKind === 'temporary' && restaurant.source === 'found' && (
        <QuickSpinActions pick={pick} restaurant={restaurant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
