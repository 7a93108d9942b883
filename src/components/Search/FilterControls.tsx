import type { FilterName, SearchFilters } from '@noshwheel/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSourceInfo } from '../../hooks/search/useSourceInfo';
import { useAppSelector } from '../../store/hooks';
import { selectUnit } from '../../store/slices/settingsSlice';
import { SPACING } from '../../theme';
import { FILTER_DEFINITIONS } from '../../utils/search/filterDefinitions';
import {
  getControlRole,
  getFilterOptions,
  getSupportedFilterNames,
} from '../../utils/search/searchFilters';
import { Chip, ChipGroup } from '../UI/Chip';
import { Section } from '../UI/Section';
import { SwitchRow } from '../UI/SwitchRow';

interface FilterEditorProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

interface FilterControlProps extends FilterEditorProps {
  name: FilterName;
}

interface FilterControlsProps extends FilterEditorProps {
  /** The filters that the caller lays out itself, or does not offer. */
  omittedNames?: FilterName[];
}

/** The switch of one filter, or its chips without a heading. */
export function FilterControl({ name, filters, onChange }: FilterControlProps): ReactElement {
  const unit = useAppSelector(selectUnit);
  const role = getControlRole(name);

  if (role === 'switch') {
    return (
      <SwitchRow
        label={FILTER_DEFINITIONS[name].title}
        isOn={filters[name] === true}
        onChange={isOn => onChange({ ...filters, [name]: isOn })}
      />
    );
  }
  return (
    <ChipGroup>
      {getFilterOptions(name, filters, unit).map(({ nextFilters, ...option }) => (
        <Chip key={option.label} role={role} {...option} onPress={() => onChange(nextFilters)} />
      ))}
    </ChipGroup>
  );
}

/** The controls of every filter that the source supports: chips under headings, then switches. */
export function FilterControls({
  omittedNames = [],
  ...editorProps
}: FilterControlsProps): ReactElement {
  const sourceInfo = useSourceInfo();
  const names = getSupportedFilterNames(sourceInfo).filter(name => !omittedNames.includes(name));
  const chipNames = names.filter(name => getControlRole(name) !== 'switch');
  const switchNames = names.filter(name => getControlRole(name) === 'switch');

  return (
    <View style={styles.controls}>
      {chipNames.map(name => (
        <View key={name} style={styles.section}>
          <Section title={FILTER_DEFINITIONS[name].title}>
            <FilterControl name={name} {...editorProps} />
          </Section>
        </View>
      ))}
      {switchNames.map(name => (
        <FilterControl key={name} name={name} {...editorProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginBottom: SPACING.sm },
  section: { marginBottom: SPACING.md },
});
