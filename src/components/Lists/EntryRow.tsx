import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { SOURCE_LABELS, SourceBadge } from './SourceBadge';
import { SwipeToDelete } from './SwipeToDelete';
import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { removeEntriesWithUndo } from '../../store/thunks/removals';
import { unskipEntries, vetoEntry } from '../../store/thunks/skips';
import { type ColorToken, RADII, SPACING } from '../../theme';
import { getVisitOpenStatus } from '../../utils/hours/openStatus';
import type { VisitTime } from '../../utils/hours/visitTime';
import { formatSkip } from '../../utils/lists/skip';
import { joinParts } from '../../utils/text/text';
import type { EntryState } from '../../utils/wheel/eligibility';
import { OPEN_STATUS_COLORS } from '../Restaurant/openStatusColors';
import { AppText } from '../UI/AppText';
import { IconButton } from '../UI/IconButton';
import { TouchTarget } from '../UI/TouchTarget';

const ACCESSIBILITY_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

interface EntryRowProps {
  entryState: EntryState;
  visitTime: VisitTime;
  distanceText: string | null;
  /** Undefined for an entry that has no segment. */
  segmentColor: string | undefined;
  isNew: boolean;
}

interface StatusLine {
  label: string;
  color: ColorToken;
}

function getStatusLine(
  { entry, availability, skip }: EntryState,
  visitTime: VisitTime,
): StatusLine | null {
  if (availability === 'unlisted') {
    return { label: skip ? 'Skipped · no longer listed' : 'No longer listed', color: 'warning' };
  }
  if (skip) {
    return { label: formatSkip(skip, visitTime.now), color: 'mutedText' };
  }
  if (entry.source === 'custom') {
    return null;
  }
  const { kind, label } = getVisitOpenStatus(entry, visitTime);
  return { label, color: OPEN_STATUS_COLORS[kind] };
}

export function EntryRow({
  entryState,
  visitTime,
  distanceText,
  segmentColor,
  isNew,
}: EntryRowProps): ReactElement {
  const { entry, skip } = entryState;
  const colors = useColors();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const maxLineCount = hasLargeText ? 3 : 2;
  const dispatch = useAppDispatch();
  const statusLine = getStatusLine(entryState, visitTime);
  const summary =
    joinParts([entry.categoryTitles[0] ?? null, distanceText ?? entry.address], ' · ') ||
    entry.notes;

  function deleteEntry(): void {
    dispatch(removeEntriesWithUndo([entry]));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'edit') {
      navigation.navigate('EntryForm', { entryId: entry.id });
    } else if (nativeEvent.actionName === 'delete') {
      deleteEntry();
    }
  }

  return (
    <SwipeToDelete backgroundColor={isNew ? 'field' : 'background'} onDelete={deleteEntry}>
      <View style={[styles.row, { borderColor: colors.border }]}>
        <TouchTarget
          testID="entry-row"
          aria-label={joinParts(
            [
              entry.name,
              SOURCE_LABELS[entry.source],
              summary,
              statusLine && statusLine.label,
              isNew && 'Just added',
            ],
            ', ',
          )}
          accessibilityHint="Shows details"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => navigation.navigate('RestaurantDetails', { entryId: entry.id })}
          style={styles.details}
        >
          <View
            style={[styles.dot, { backgroundColor: segmentColor, borderColor: colors.inactive }]}
          />
          <View style={[styles.content, !hasLargeText && styles.contentRow]}>
            <View style={styles.text}>
              <AppText
                variant="subheading"
                color={skip ? 'mutedText' : 'text'}
                numberOfLines={maxLineCount}
              >
                {entry.name}
              </AppText>
              {summary !== null && (
                <AppText variant="caption" color="mutedText" numberOfLines={maxLineCount}>
                  {summary}
                </AppText>
              )}
              {statusLine && (
                <AppText variant="captionMedium" color={statusLine.color}>
                  {statusLine.label}
                </AppText>
              )}
            </View>
            <SourceBadge source={entry.source} />
          </View>
        </TouchTarget>
        <View style={styles.skipButton}>
          <IconButton
            icon={skip ? EyeOff : Eye}
            label={`${skip ? 'Bring back' : 'Skip'} ${entry.name}`}
            color={skip ? 'mutedText' : 'badge'}
            onPress={() => dispatch(skip ? unskipEntries([entry.id]) : vetoEntry(entry.id))}
          />
        </View>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, borderBottomWidth: 1 },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
  },
  dot: { width: 14, height: 14, borderWidth: 1, borderRadius: RADII.pill },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
  contentRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1, maxWidth: '100%' },
  skipButton: { marginRight: -SPACING.xs },
});
