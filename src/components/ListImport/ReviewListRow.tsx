import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isRowChecked } from '../../store/selectors/listImport';
import { checkRow, selectCheckedOverrides } from '../../store/slices/listImportSlice';
import { SPACING } from '../../theme';
import type { ClassifiedRow, ReviewRow } from '../../utils/listImport/reviewRow';
import { formatRowDetails } from '../../utils/listImport/reviewRowText';
import { SOURCE_LABELS, SourceBadge } from '../Lists/SourceBadge';
import { AppText } from '../UI/AppText';
import { CheckboxMark } from '../UI/Checkbox';
import { IconButton } from '../UI/IconButton';
import { TouchTarget } from '../UI/TouchTarget';

interface ReviewListRowProps extends ClassifiedRow {
  listName: string;
  onChooseBranch: (row: ReviewRow) => void;
}

function ReviewListRowContent({
  listName,
  onChooseBranch,
  ...classifiedRow
}: ReviewListRowProps): ReactElement {
  const { row, omissionReason, isAddable } = classifiedRow;
  const colors = useColors();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const isChecked = useAppSelector(state =>
    isRowChecked(classifiedRow, selectCheckedOverrides(state)),
  );
  const { name } = row.restaurant ?? row.place;
  const details = formatRowDetails(classifiedRow, listName);
  const source = row.restaurant ? 'found' : 'custom';
  const isDecided = row.matchStatus === 'matched' || row.matchStatus === 'unmatched';
  const hasBranches = row.branches.length > 0;
  const choiceLabel = row.branches.length === 1 ? 'Check' : 'Choose one';
  const branchLabel = isDecided ? 'Change' : choiceLabel;

  return (
    <View style={[styles.container, !hasLargeText && styles.row, { borderColor: colors.border }]}>
      <TouchTarget
        role="checkbox"
        aria-label={name}
        accessibilityHint={isDecided ? `${SOURCE_LABELS[source]}. ${details}` : details}
        aria-checked={isChecked}
        disabled={!isAddable}
        onPress={() => dispatch(checkRow({ rowId: row.id, isChecked: !isChecked }))}
        style={[styles.row, styles.checkbox]}
      >
        <CheckboxMark isChecked={isChecked} />
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="mutedText" numberOfLines={2}>
              {details}
            </AppText>
          )}
        </View>
      </TouchTarget>
      <View style={[styles.row, styles.actions]}>
        {hasBranches && (
          <TouchTarget aria-label={`${branchLabel}: ${name}`} onPress={() => onChooseBranch(row)}>
            <AppText variant="captionStrong" color="linkText">
              {branchLabel}
            </AppText>
          </TouchTarget>
        )}
        {!hasBranches && isDecided && omissionReason === null && <SourceBadge source={source} />}
        <IconButton
          icon={Pencil}
          label={`Edit ${name}`}
          color="mutedText"
          size="medium"
          onPress={() => navigation.navigate('ImportRowForm', { rowId: row.id })}
        />
      </View>
    </View>
  );
}

export const ReviewListRow = memo(ReviewListRowContent);

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1, columnGap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  // A disabled row stays opaque, since its text gives the reason.
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    opacity: 1,
  },
  text: { flex: 1 },
  actions: { justifyContent: 'flex-end', marginRight: -SPACING.md },
});
