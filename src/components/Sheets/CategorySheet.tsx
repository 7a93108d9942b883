import { CATEGORY_ALIASES, getCategoryLabel } from '@noshwheel/contract';
import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import { Chip, ChipGroup } from '../UI/Chip';

interface CategorySheetProps {
  selectedLabel: string;
  onSelect: (label: string) => void;
  onClose: () => void;
}

export function CategorySheet({
  selectedLabel,
  onSelect,
  onClose,
}: CategorySheetProps): ReactElement {
  return (
    <Sheet title="Pick a category" onClose={onClose}>
      <ChipGroup>
        {CATEGORY_ALIASES.map(getCategoryLabel).map(label => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => onSelect(label)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
