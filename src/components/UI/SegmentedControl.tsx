import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  maxFontSizeMultiplier?: number;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  maxFontSizeMultiplier,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  // Segments are equally wide until a label needs more room.
  const minWidth = `${99 / options.length}%` as const;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.field }]}
    >
      <View style={styles.segments}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <TouchTarget
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[
                styles.segment,
                { minWidth },
                isSelected && { backgroundColor: colors.selectedChip },
              ]}
            >
              <AppText
                variant="bodyMedium"
                color={isSelected ? 'onSecondary' : 'text'}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
              >
                {option.label}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADII.control },
  // No padding: Yoga ignores it when it wraps percentage widths, and would start a second row.
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
});
