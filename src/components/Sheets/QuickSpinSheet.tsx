import { restaurantKindSchema, type SearchFilters } from '@noshwheel/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaSheet } from './AreaSheet';
import { FoodSheet } from './FoodSheet';
import { PlannedTimeSheet } from './PlannedTimeSheet';
import { Sheet } from './Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  chooseQuickSpinArea,
  chooseQuickSpinFilters,
  resetQuickSpinOptions,
  selectQuickSpinArea,
  selectQuickSpinFilters,
  startQuickSpin,
} from '../../store/slices/quickSpinSlice';
import { selectUnit } from '../../store/slices/settingsSlice';
import { setPlannedTime } from '../../store/slices/spinsSlice';
import { SPACING } from '../../theme';
import type { VisitTime } from '../../utils/hours/visitTime';
import type { AreaChoice } from '../../utils/search/areaChoice';
import { KIND_LABELS } from '../../utils/search/filterDefinitions';
import { formatFilter } from '../../utils/search/searchFilters';
import { AreaChips } from '../QuickSpin/AreaChips';
import { FilterControl, FilterControls } from '../Search/FilterControls';
import { ListRow } from '../UI/ListRow';
import { Section } from '../UI/Section';
import { SegmentedControl } from '../UI/SegmentedControl';
import { PlannedTimeChips } from '../Wheel/PlannedTimeChips';

const KIND_OPTIONS = restaurantKindSchema.options.map(kind => ({
  value: kind,
  label: KIND_LABELS[kind],
}));

type Step = 'options' | 'area' | 'time' | 'food';

interface QuickSpinSheetProps {
  initialStep: Step;
  visitTime: VisitTime;
  onClose: () => void;
}

/** The quick spin's options and the sheets that they lead to. Each change is stored at once. */
export function QuickSpinSheet({
  initialStep,
  visitTime,
  onClose,
}: QuickSpinSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const areaChoice = useAppSelector(selectQuickSpinArea);
  const filters = useAppSelector(selectQuickSpinFilters);
  const unit = useAppSelector(selectUnit);
  const [step, setStep] = useState(initialStep);

  function showOptions(): void {
    setStep('options');
  }

  function changeFilters(nextFilters: SearchFilters): void {
    dispatch(chooseQuickSpinFilters(nextFilters));
  }

  function changeArea(nextChoice: AreaChoice): void {
    dispatch(chooseQuickSpinArea(nextChoice));
    showOptions();
  }

  function resetOptions(): void {
    dispatch(resetQuickSpinOptions());
    dispatch(setPlannedTime(null));
  }

  function startSpin(): void {
    onClose();
    dispatch(startQuickSpin());
  }

  if (step === 'area') {
    return (
      <AreaSheet
        title="Where"
        onSelect={changeArea}
        onSelectZipCode={zip => changeArea({ kind: 'zip', zip })}
        onClose={showOptions}
      />
    );
  }
  if (step === 'time') {
    return <PlannedTimeSheet visitTime={visitTime} onClose={showOptions} />;
  }
  if (step === 'food') {
    return <FoodSheet filters={filters} onChange={changeFilters} onClose={showOptions} />;
  }
  return (
    <Sheet
      title="Pick for me"
      headerAction={{ label: 'Reset', onPress: resetOptions }}
      footerAction={{ label: 'Spin', onPress: startSpin }}
      onClose={onClose}
    >
      <View style={styles.sections}>
        <Section title="What">
          <SegmentedControl
            label="What"
            options={KIND_OPTIONS}
            selectedValue={filters.kinds[0] ?? 'meal'}
            onSelect={kind => changeFilters({ ...filters, kinds: [kind] })}
          />
        </Section>
        <Section title="Where">
          <AreaChips
            areaChoice={areaChoice}
            onSelect={changeArea}
            onSearch={() => setStep('area')}
          />
          <FilterControl name="radiusMeters" filters={filters} onChange={changeFilters} />
        </Section>
        <Section title="When">
          <PlannedTimeChips
            visitTime={visitTime}
            onSelect={plannedTime => dispatch(setPlannedTime(plannedTime))}
            onSelectOther={() => setStep('time')}
          />
        </Section>
      </View>
      <ListRow
        label="Food"
        value={formatFilter('categories', filters, unit) || 'Anything'}
        onPress={() => setStep('food')}
      />
      <FilterControls
        filters={filters}
        onChange={changeFilters}
        // Unknown hours are offered only after a search, when too few restaurants are open.
        omittedNames={['kinds', 'radiusMeters', 'categories', 'includeUnknownHours']}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md, marginBottom: SPACING.sm },
});
