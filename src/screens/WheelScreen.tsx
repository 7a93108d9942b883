import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListManager } from '../components/Lists/ListManager';
import { QuickSpinFailureSheet } from '../components/Sheets/QuickSpinFailureSheet';
import { Screen } from '../components/UI/Screen';
import { Wheel } from '../components/Wheel/Wheel';
import { WheelActions } from '../components/Wheel/WheelActions';
import { WheelHeader } from '../components/Wheel/WheelHeader';
import { WheelNotices } from '../components/Wheel/WheelNotices';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useEligibility } from '../hooks/wheel/useEligibility';
import { useQuickSpin } from '../hooks/wheel/useQuickSpin';
import { useSpinNavigation } from '../hooks/wheel/useSpinNavigation';
import { useWheelSpin } from '../hooks/wheel/useWheelSpin';
import { useAppSelector } from '../store/hooks';
import { selectActiveList } from '../store/slices/listsSlice';
import { type EntryList, hasEnoughToSpin } from '../utils/lists/entryList';
import { formatPlaceCount } from '../utils/text/countText';

function formatListLabel({ name, entries }: EntryList, eligibleCount: number): string {
  const eligiblePrefix = eligibleCount < entries.length ? `${eligibleCount} of ` : '';
  return `${name} · ${eligiblePrefix}${formatPlaceCount(entries.length)}`;
}

export function WheelScreen(): ReactElement {
  const { spin, motion } = useWheelSpin();
  const { spinWheel } = useSpinNavigation();
  const isSpinning = spin !== null;
  const now = useCurrentTime({ isPaused: isSpinning && !spin.hasEnded });
  const activeList = useAppSelector(selectActiveList);
  const { eligibleEntries } = useEligibility(now);
  const quickSpin = useQuickSpin();
  const [isManagingLists, setIsManagingLists] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const canSpin = hasEnoughToSpin(eligibleEntries);

  // With large text, Spin is reached by scrolling the wheel out of view.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [isSpinning]);

  function spinActiveList(): void {
    if (canSpin) {
      quickSpin.cancelSearch();
      spinWheel('saved');
    }
  }

  function showLists(): void {
    quickSpin.cancelSearch();
    setIsManagingLists(true);
  }

  const overlay = isManagingLists ? (
    <ListManager onClose={() => setIsManagingLists(false)} />
  ) : (
    quickSpin.failure && (
      <QuickSpinFailureSheet
        result={quickSpin.failure}
        canSpinList={canSpin}
        onSpinList={spinActiveList}
        onRetry={quickSpin.startSearch}
        onClose={quickSpin.cancelSearch}
      />
    )
  );

  return (
    <Screen backgroundColor="secondary" overlay={overlay}>
      <ScrollView ref={scrollView} bounces={false} contentContainerStyle={styles.content}>
        <WheelHeader
          listLabel={
            spin?.wheelKind === 'temporary'
              ? `Open near you · ${formatPlaceCount(spin.entries.length)}`
              : formatListLabel(activeList, eligibleEntries.length)
          }
          isDisabled={isSpinning}
          onListPress={showLists}
        />
        <Wheel
          names={(spin?.entries ?? eligibleEntries).map(entry => entry.name)}
          selectedIndex={spin?.selectedIndex}
          motion={motion}
          onSpinGesture={spinActiveList}
        />
        <WheelNotices now={now} isHidden={isSpinning} />
        <WheelActions
          canSpin={canSpin}
          isSpinning={isSpinning}
          isSearching={quickSpin.isSearching}
          onSpin={spinActiveList}
          onQuickSpin={quickSpin.startSearch}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
