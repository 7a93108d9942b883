import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectActiveList } from '../../store/slices/listsSlice';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { hasEnoughToSpin } from '../../utils/lists/entryList';
import { createClosedExclusions, getIncludedEntries } from '../../utils/lists/skip';
import { joinParts } from '../../utils/text/text';
import { AppText } from '../UI/AppText';
import { Button } from '../UI/Button';
import { ScreenFooter } from '../UI/ScreenFooter';

export function SearchFooter(): ReactElement {
  const navigation = useAppNavigation();
  const list = useAppSelector(selectActiveList);
  const now = useCurrentTime();
  const includedEntries = getIncludedEntries(list.entries, now);
  const includedCount = includedEntries.length;
  const excludedCount = list.entries.length - includedCount;

  function requestSpin(): void {
    // With closed restaurants on it, the wheel first offers to skip them.
    const hasClosedEntries = createClosedExclusions(includedEntries, now).length > 0;
    navigation.popTo('Wheel', hasClosedEntries ? undefined : { requestedSpin: 'saved' });
  }

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="subheading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {`${includedCount} on the wheel`}
          </AppText>
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {joinParts([list.name, excludedCount > 0 && `${excludedCount} skipped`], ' · ')}
          </AppText>
        </View>
        <Button
          label="Spin"
          isDisabled={!hasEnoughToSpin(includedEntries)}
          onPress={requestSpin}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  button: { width: '36%' },
});
