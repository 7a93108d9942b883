import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { restaurantApi } from '../api/restaurantApi';
import { AppText } from '../components/UI/AppText';
import { ListRow } from '../components/UI/ListRow';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { Section } from '../components/UI/Section';
import { SegmentedControl, type SegmentOption } from '../components/UI/SegmentedControl';
import { SwitchRow } from '../components/UI/SwitchRow';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { showToast } from '../services/toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { clearSearches } from '../store/slices/searchCacheSlice';
import {
  selectSettings,
  setDistanceUnit,
  setHapticsEnabled,
  setSoundEnabled,
} from '../store/slices/settingsSlice';
import { SPACING } from '../theme';
import type { DistanceUnit } from '../utils/restaurant/distance';

const UNIT_OPTIONS: SegmentOption<DistanceUnit>[] = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const paddingBottom = useBottomPadding();

  function clearSearchCache(): void {
    dispatch(clearSearches());
    dispatch(restaurantApi.util.resetApiState());
    showToast('Search cache cleared');
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Section title="Distance">
          <SegmentedControl
            label="Distance unit"
            options={UNIT_OPTIONS}
            selectedValue={settings.unit}
            onSelect={unit => dispatch(setDistanceUnit(unit))}
          />
        </Section>
        <Section title="Spin">
          <SwitchRow
            icon={Volume2}
            label="Sound"
            isOn={settings.sound}
            onChange={isOn => dispatch(setSoundEnabled(isOn))}
          />
          <SwitchRow
            icon={Vibrate}
            label="Haptics"
            isOn={settings.haptics}
            onChange={isOn => dispatch(setHapticsEnabled(isOn))}
          />
        </Section>
        <Section title="Data">
          <ListRow icon={Trash} label="Clear search cache" onPress={clearSearchCache} />
          <AppText variant="caption" color="mutedText">
            Your lists stay on this phone. A search sends only the area and your filters.
          </AppText>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
