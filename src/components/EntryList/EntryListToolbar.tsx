import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinking } from '../../hooks/useLinking';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { type EntryList, MAX_ENTRY_COUNT } from '../../utils/entryList';
import { getOpenStatus } from '../../utils/openStatus';
import { formatListShareText } from '../../utils/shareText';
import { formatPlaceCount } from '../../utils/text';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';

interface EntryListToolbarProps {
  list: EntryList;
  now: number;
  onRefresh: () => void;
}

export function EntryListToolbar({ list, now, onRefresh }: EntryListToolbarProps): ReactElement {
  const navigation = useAppNavigation();
  const { shareText } = useLinking();
  const expiredCount = list.entries.filter(
    entry => !entry.isUnlisted && getOpenStatus(entry, now).kind === 'expired',
  ).length;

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
      {expiredCount > 0 && (
        <Notice
          icon={Clock}
          message={`Hours are out of date for ${formatPlaceCount(expiredCount)}`}
          action={{ label: 'Refresh', onPress: onRefresh }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  count: { flexGrow: 1 },
});
