import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwipeToDelete } from './SwipeToDelete';
import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import { type ColorToken, RADII, SPACING } from '../../theme';
import { getOpenStatus } from '../../utils/hours/openStatus';
import { getRestaurantKey } from '../../utils/lists/entryList';
import { formatSkip, type Skip } from '../../utils/lists/skip';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { joinParts } from '../../utils/text/text';
import { OPEN_STATUS_COLORS } from '../Restaurant/openStatusColors';
import { AppText } from '../UI/AppText';
import { Card } from '../UI/Card';
import { IconButton } from '../UI/IconButton';
import { TouchTarget } from '../UI/TouchTarget';

const SOURCE_BADGES = {
  found: { label: 'Found', color: 'badge', backgroundColor: 'badgeBackground' },
  custom: { label: 'My own', color: 'warning', backgroundColor: 'warningBackground' },
} as const;

interface EntryRowProps {
  entry: WheelEntry;
  skip: Skip | null;
  /** Undefined for an entry that has no segment. */
  segmentColor: string | undefined;
  now: number;
  onShowOptions: () => void;
}

function getEntryStatus(
  entry: WheelEntry,
  skip: Skip | null,
  now: number,
): { label: string; color: ColorToken } | null {
  if (skip) {
    return { label: formatSkip(skip, now), color: 'mutedText' };
  }
  if (entry.source === 'custom') {
    return null;
  }
  if (entry.isUnlisted) {
    return { label: 'No longer listed', color: 'warning' };
  }
  const { kind, label } = getOpenStatus(entry, now);
  return { label, color: OPEN_STATUS_COLORS[kind] };
}

export function EntryRow({
  entry,
  skip,
  segmentColor,
  now,
  onShowOptions,
}: EntryRowProps): ReactElement {
  const colors = useColors();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const dispatch = useAppDispatch();
  const badge = SOURCE_BADGES[entry.source];
  const category = entry.categoryTitles[0] ?? null;
  const status = getEntryStatus(entry, skip, now);

  return (
    <SwipeToDelete onDelete={() => dispatch(removeEntriesWithUndo([entry]))}>
      <Card style={styles.card}>
        <TouchTarget
          testID="entry-row"
          aria-label={joinParts([entry.name, badge.label, category, status && status.label], ', ')}
          accessibilityHint="Shows details"
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') {
              dispatch(removeEntriesWithUndo([entry]));
            }
          }}
          onPress={() => navigation.navigate('RestaurantDetails', getRestaurantKey(entry))}
          style={styles.details}
        >
          <View style={[styles.colorBar, { backgroundColor: segmentColor ?? colors.inactive }]} />
          <View style={[styles.content, !hasLargeText && styles.contentRow]}>
            <View style={styles.text}>
              <AppText variant="subheading" numberOfLines={2}>
                {entry.name}
              </AppText>
              {(category || status) && (
                <AppText variant="caption" color="mutedText">
                  {category}
                  {category && status && ' · '}
                  <AppText variant="captionMedium" color={status?.color}>
                    {status?.label}
                  </AppText>
                </AppText>
              )}
            </View>
            <View style={[styles.badge, { backgroundColor: colors[badge.backgroundColor] }]}>
              <AppText variant="captionMedium" color={badge.color}>
                {badge.label}
              </AppText>
            </View>
          </View>
        </TouchTarget>
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${entry.name}`}
          color="mutedText"
          size="medium"
          onPress={onShowOptions}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  details: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingRight: 0 },
  colorBar: { width: 6, borderRadius: RADII.pill },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm, minHeight: 42 },
  contentRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1, maxWidth: '100%' },
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADII.control },
});
