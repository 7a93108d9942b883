import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { restaurantApi } from '../api/restaurantApi';
import { KeptCopySections } from '../components/Lists/KeptCopySections';
import { ListRow } from '../components/UI/ListRow';
import { Screen } from '../components/UI/Screen';
import { ScreenHeader } from '../components/UI/ScreenHeader';
import { Section } from '../components/UI/Section';
import { SegmentedControl, type SegmentOption } from '../components/UI/SegmentedControl';
import { SwitchRow } from '../components/UI/SwitchRow';
import { useBackup } from '../hooks/lists/useBackup';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useWriteControls } from '../hooks/useWriteControls';
import type { RouteProps } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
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

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { appVersion } = useServices();
  const { flushSearchCache } = useWriteControls();
  const { saveBackupFile, restoreBackupFile } = useBackup();
  const paddingBottom = useBottomPadding();

  async function clearSearchCache(): Promise<void> {
    dispatch(clearSearches());
    dispatch(restaurantApi.util.resetApiState());
    const isCleared = await flushSearchCache();
    showToast(isCleared ? 'Search cache cleared' : "Couldn't clear the search cache. Try again.");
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
          <View>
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
          </View>
        </Section>
        <Section title="Your lists">
          <View>
            <ListRow
              icon={Download}
              label="Back up"
              description="Save all your lists in one file, for a new phone"
              onPress={saveBackupFile}
            />
            <ListRow
              icon={Upload}
              label="Restore"
              description="Add the lists from a backup to the ones you have"
              onPress={restoreBackupFile}
            />
          </View>
        </Section>
        <KeptCopySections />
        <Section title="App">
          <View>
            <ListRow icon={Trash} label="Clear search cache" onPress={clearSearchCache} />
            <ListRow
              icon={Info}
              label="About"
              value={`Version ${appVersion}`}
              onPress={() => navigation.navigate('About')}
            />
          </View>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
