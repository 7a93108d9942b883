import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinking } from '../../hooks/useLinking';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { type EntryList, MAX_ENTRY_COUNT } from '../../utils/lists/entryList';
import { formatListShareText } from '../../utils/lists/shareText';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';

interface EntryListToolbarProps {
  list: EntryList;
}

export function EntryListToolbar({ list }: EntryListToolbarProps): ReactElement {
  const navigation = useAppNavigation();
  const { shareText } = useLinking();

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <AppText variant="caption" color="mutedText" style={styles.count}>
          {`${list.entries.length} of ${MAX_ENTRY_COUNT} places`}
        </AppText>
        <Button
          label="Add several"
          variant="text"
          onPress={() => navigation.navigate('PasteEntries')}
        />
        {list.entries.length > 0 && (
          <Button
            label="Share"
            icon={Share}
            variant="text"
            onPress={() => shareText(formatListShareText(list))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  count: { flexGrow: 1 },
});
