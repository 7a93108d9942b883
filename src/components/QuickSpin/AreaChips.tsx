import Locate from 'lucide-react-native/icons/locate';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { type AreaChoice, formatAreaChoice, NEAR_ME } from '../../utils/search/areaChoice';
import { Chip, ChipGroup } from '../UI/Chip';

interface AreaChipsProps {
  areaChoice: AreaChoice;
  onSelect: (areaChoice: AreaChoice) => void;
  onSearch: () => void;
}

export function AreaChips({ areaChoice, onSelect, onSearch }: AreaChipsProps): ReactElement {
  const isNearUser = areaChoice.kind === 'near';
  return (
    <ChipGroup>
      <Chip
        role="radio"
        icon={Locate}
        label={formatAreaChoice(NEAR_ME)}
        isSelected={isNearUser}
        onPress={() => onSelect(NEAR_ME)}
      />
      <Chip
        role="radio"
        icon={Search}
        label={isNearUser ? 'City or zip' : formatAreaChoice(areaChoice)}
        isSelected={!isNearUser}
        onPress={onSearch}
      />
    </ChipGroup>
  );
}
