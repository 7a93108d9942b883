import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SearchModeProps } from './SearchModeProps';
import { SPACING } from '../../theme';
import { StatusMessage } from '../UI/StatusMessage';

export function MapUnavailableMessage({
  onSelectMode,
}: Pick<SearchModeProps, 'onSelectMode'>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        icon={MapIcon}
        title="The map isn't available in this version of the app"
        description="You can still search near you or around a zip code."
        actions={[
          { label: 'Search near me', onPress: () => onSelectMode('near') },
          { label: 'Use a zip code', onPress: () => onSelectMode('zip') },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
