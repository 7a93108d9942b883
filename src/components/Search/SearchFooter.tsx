import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useEligibility } from '../../hooks/wheel/useEligibility';
import { useSpinNavigation } from '../../hooks/wheel/useSpinNavigation';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectActiveList } from '../../store/slices/listsSlice';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { joinParts } from '../../utils/text/text';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { ScreenFooter } from '../UI/ScreenFooter';

export function SearchFooter(): ReactElement {
  const navigation = useAppNavigation();
  const list = useAppSelector(selectActiveList);
  const { spinWheel } = useSpinNavigation();
  const { canSpin, eligibleEntries, unavailableStates, skippedStates } = useEligibility({
    wheelKind: 'saved',
    now: useCurrentTime(),
  });
  const skippedCount = skippedStates.length;

  function requestSpin(): void {
    // With closed restaurants on it, the wheel first offers to skip them.
    if (unavailableStates.length > 0) {
      navigation.popTo('Wheel');
    } else {
      spinWheel('saved');
    }
  }

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="subheading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`${eligibleEntries.length} on the wheel`}
          </AppText>
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {joinParts([list.name, skippedCount > 0 && `${skippedCount} sitting out`], ' · ')}
          </AppText>
        </View>
        <Button label="Spin" isDisabled={!canSpin} onPress={requestSpin} style={styles.button} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  button: { width: '36%' },
});
