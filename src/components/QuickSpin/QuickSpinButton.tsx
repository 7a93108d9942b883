import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQuickSpinOptionsLabel } from '../../store/selectors/quickSpinLabels';
import {
  selectIsSearchingCandidates,
  selectQuickSpinArea,
  startQuickSpin,
} from '../../store/slices/quickSpinSlice';
import { ICON_SIZES, RADII, SPACING } from '../../theme';
import { formatPlannedTime, type VisitTime } from '../../utils/hours/visitTime';
import type { AreaChoice } from '../../utils/search/areaChoice';
import { AppText } from '../UI/AppText';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { TouchTarget } from '../UI/TouchTarget';

interface QuickSpinButtonProps {
  visitTime: VisitTime;
  /** Draws it as the screen's main button. */
  isPrimary: boolean;
  isDisabled: boolean;
  onEditOptions: () => void;
}

function formatTitle(areaChoice: AreaChoice, { now, plannedTime }: VisitTime): string {
  if (plannedTime !== null) {
    return `Pick something for ${formatPlannedTime(plannedTime, now)}`;
  }
  return areaChoice.kind === 'near' ? 'Pick something open near me' : 'Pick something open now';
}

/** Starts a quick spin, and names every option that it will apply. */
export function QuickSpinButton({
  visitTime,
  isPrimary,
  isDisabled,
  onEditOptions,
}: QuickSpinButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const title = formatTitle(useAppSelector(selectQuickSpinArea), visitTime);
  const optionsLabel = useAppSelector(selectQuickSpinOptionsLabel);
  const isSearching = useAppSelector(selectIsSearchingCandidates);
  const quietTitleVariant = useIsWindowShort() ? 'captionStrong' : 'bodyMedium';
  const color = isPrimary ? 'onAccent' : 'linkText';

  return (
    <View style={[styles.row, isPrimary && { backgroundColor: colors.accent }]}>
      <TouchTarget
        aria-label={title}
        accessibilityHint={optionsLabel}
        aria-busy={isSearching}
        disabled={isDisabled}
        onPress={isSearching ? undefined : () => dispatch(startQuickSpin())}
        style={[styles.button, isPrimary && styles.primaryButton]}
      >
        {isSearching ? (
          <ActivityIndicator aria-hidden color={colors[color]} style={styles.indicator} />
        ) : (
          <Icon icon={Sparkles} color={color} />
        )}
        <View style={styles.text}>
          <AppText variant={isPrimary ? 'bodyStrong' : quietTitleVariant} color={color}>
            {title}
          </AppText>
          <AppText variant="caption" color={isPrimary ? color : 'mutedText'}>
            {optionsLabel}
          </AppText>
        </View>
      </TouchTarget>
      {isPrimary && <View style={[styles.separator, { backgroundColor: colors[color] }]} />}
      <IconButton
        icon={SlidersHorizontal}
        label="Choose what, where and when"
        color={color}
        size="medium"
        isDisabled={isDisabled}
        onPress={onEditOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADII.control },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  primaryButton: { paddingVertical: 10, paddingLeft: SPACING.md },
  indicator: { width: ICON_SIZES.medium },
  text: { flex: 1 },
  separator: { width: 1, marginVertical: SPACING.md, opacity: 0.15 },
});
