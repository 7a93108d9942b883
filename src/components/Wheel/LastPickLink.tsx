import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { type EntryList, findEntry } from '../../utils/lists/entryList';
import { formatRelativeDay } from '../../utils/lists/relativeDay';
import { shortenName } from '../../utils/lists/shortName';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { TouchTarget } from '../UI/TouchTarget';

interface LastPickLinkProps {
  list: EntryList;
  now: number;
}

/** Reopens the Result of the list's last pick. */
export function LastPickLink({
  list: { entries, lastPick },
  now,
}: LastPickLinkProps): ReactElement | null {
  const navigation = useAppNavigation();
  const entry = lastPick && findEntry(entries, lastPick);
  if (!entry) {
    return null;
  }

  const label = `Last pick: ${shortenName(entry.name)}, ${formatRelativeDay(lastPick.pickedAt, now)}`;
  return (
    <TouchTarget
      aria-label={label}
      accessibilityHint="Shows it with directions"
      onPress={() => navigation.navigate('SpinResult', { entryId: entry.id })}
      style={styles.link}
    >
      <AppText variant="caption" color="onSecondary" isCentered style={styles.label}>
        {label}
      </AppText>
      <Icon icon={ChevronRight} color="onSecondary" size="small" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  // The target is taller than its text, so it stands in for the spacing below it.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: -SPACING.md,
  },
  label: { flexShrink: 1 },
});
