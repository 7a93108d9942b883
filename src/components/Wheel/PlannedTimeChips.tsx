import type { ReactElement } from 'react';

import { getPlannedTimePresets, isSamePlannedTime } from '../../utils/hours/plannedTimeOptions';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';
import { Chip, ChipGroup } from '../UI/Chip';

interface PlannedTimeChipsProps {
  visitTime: VisitTime;
  onSelect: (plannedTime: string | null) => void;
  /** Adds a chip for a time that is not a preset. */
  onSelectOther?: () => void;
}

export function PlannedTimeChips({
  visitTime: { now, plannedTime },
  onSelect,
  onSelectOther,
}: PlannedTimeChipsProps): ReactElement {
  const presets = getPlannedTimePresets(now);
  const selectedPreset = presets.find(preset => isSamePlannedTime(preset.plannedTime, plannedTime));
  const isOtherTime = plannedTime !== null && selectedPreset === undefined;

  return (
    <ChipGroup>
      {presets.map(preset => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset.plannedTime)}
        />
      ))}
      {onSelectOther && (
        <Chip
          role="radio"
          label={isOtherTime ? formatPlannedTime(plannedTime, now) : 'Another time'}
          isSelected={isOtherTime}
          onPress={onSelectOther}
        />
      )}
    </ChipGroup>
  );
}
