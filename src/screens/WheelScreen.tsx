import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListManager } from '../components/Lists/ListManager';
import { QuickSpinFailureSheet } from '../components/Sheets/QuickSpinFailureSheet';
import { Screen } from '../components/UI/Screen';
import { Wheel } from '../components/Wheel/Wheel';
import { WheelActions } from '../components/Wheel/WheelActions';
import { WheelHeader } from '../components/Wheel/WheelHeader';
import { WheelNotices } from '../components/Wheel/WheelNotices';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useQuickSpin } from '../hooks/wheel/useQuickSpin';
import { useWheelEntries } from '../hooks/wheel/useWheelEntries';
import { useWheelSpin } from '../hooks/wheel/useWheelSpin';
import type { RouteProps, WheelKind } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { selectActiveList } from '../store/slices/listsSlice';
import { type EntryList, hasEnoughToSpin } from '../utils/lists/entryList';
import { formatPlaceCount } from '../utils/text/countText';

function formatListLabel({ name, entries }: EntryList, includedCount: number): string {
  const includedPrefix = includedCount < entries.length ? `${includedCount} of ` : '';
  return `${name} · ${includedPrefix}${formatPlaceCount(entries.length)}`;
}

export function WheelScreen({ navigation, route }: RouteProps<'Wheel'>): ReactElement {
  const { spin, motion, startSpin } = useWheelSpin();
  const isSpinning = spin !== null;
  const now = useCurrentTime({ isPaused: isSpinning && !spin.hasEnded });
  const activeList = useAppSelector(selectActiveList);
  const wheelEntries = useWheelEntries(now);
  const quickSpin = useQuickSpin();
  const [isManagingLists, setIsManagingLists] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const canSpin = hasEnoughToSpin(wheelEntries.saved);
  const requestedSpin = route.params?.requestedSpin;

  const startRequestedSpin = useEffectEvent((wheelKind: WheelKind) => {
    navigation.setParams({ requestedSpin: undefined });
    startSpin(wheelKind, wheelEntries[wheelKind]);
  });

  useEffect(() => {
    if (requestedSpin) {
      startRequestedSpin(requestedSpin);
    }
  }, [requestedSpin]);

  // With large text, Spin is reached by scrolling the wheel out of view.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [isSpinning]);

  function spinActiveList(): void {
    if (canSpin) {
      quickSpin.cancelSearch();
      startSpin('saved', wheelEntries.saved);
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
              : formatListLabel(activeList, wheelEntries.saved.length)
          }
          isDisabled={isSpinning}
          onListPress={showLists}
        />
        <Wheel
          names={(spin?.entries ?? wheelEntries.saved).map(entry => entry.name)}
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
