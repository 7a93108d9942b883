import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../UI/Button';
import { ButtonRow } from '../UI/ButtonRow';

/** In a narrower window, the two buttons fit on one row only without icons. */
const MIN_WIDTH_FOR_ICONS = 350;

interface AddEntryButtonsProps {
  customEntryVariant: 'primary' | 'outline';
  isDisabled?: boolean;
}

export function AddEntryButtons({
  customEntryVariant,
  isDisabled,
}: AddEntryButtonsProps): ReactElement {
  const navigation = useAppNavigation();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <ButtonRow>
      <Button
        label="Find restaurants"
        icon={hasIcons ? Search : undefined}
        variant="outline"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('RestaurantSearch')}
      />
      <Button
        label="Add my own"
        icon={hasIcons ? Plus : undefined}
        variant={customEntryVariant}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('EntryForm')}
      />
    </ButtonRow>
  );
}
