import Locate from 'lucide-react-native/icons/locate';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseNameSearchCenter, selectNameSearchCenter } from '../../store/slices/searchSlice';
import { formatAreaChoice } from '../../utils/search/areaChoice';
import { AreaSheet } from '../Sheets/AreaSheet';
import { Chip } from '../UI/Chip';

/** Shows where names are looked up. `onPress` opens a `NameSearchCenterSheet`. */
export function NameSearchCenterChip({ onPress }: { onPress: () => void }): ReactElement {
  const choice = useAppSelector(selectNameSearchCenter);
  return (
    <Chip
      role="button"
      icon={choice.kind === 'near' ? Locate : MapPin}
      label={formatAreaChoice(choice)}
      accessibilityLabel={`Where to look: ${formatAreaChoice(choice)}`}
      isSelected={choice.kind !== 'near'}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

export function NameSearchCenterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <AreaSheet
      title="Where to look"
      onSelect={choice => {
        dispatch(chooseNameSearchCenter(choice));
        onClose();
      }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
