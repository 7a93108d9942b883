import { type ReactElement, useState } from 'react';

import { ListManager } from '../components/Lists/ListManager';
import { QuickSpinFailureSheet } from '../components/Sheets/QuickSpinFailureSheet';
import { Button } from '../components/UI/Button';
import { Screen } from '../components/UI/Screen';
import { Wheel } from '../components/Wheel/Wheel';
import { WheelActions } from '../components/Wheel/WheelActions';
import { WheelHeader } from '../components/Wheel/WheelHeader';
import { WheelLayout } from '../components/Wheel/WheelLayout';
import { WheelNotices } from '../components/Wheel/WheelNotices';
import { useAutomaticRefresh } from '../hooks/lists/useAutomaticRefresh';
import { useQuickSpin } from '../hooks/wheel/useQuickSpin';
import { useSpinNavigation } from '../hooks/wheel/useSpinNavigation';
import { useWheelContent } from '../hooks/wheel/useWheelContent';
import { useWheelSpin } from '../hooks/wheel/useWheelSpin';
import { type EntryList, hasEnoughToSpin } from '../utils/lists/entryList';
import { formatPlaceCount } from '../utils/text/countText';

function formatListLabel({ name, entries }: EntryList, eligibleCount: number): string {
  return eligibleCount < entries.length
    ? `${name} · ${eligibleCount} of ${entries.length}`
    : `${name} · ${formatPlaceCount(entries.length)}`;
}

export function WheelScreen(): ReactElement {
  const { spin, motion } = useWheelSpin();
  const { spinWheel } = useSpinNavigation();
  const isSpinning = spin !== null;
  const content = useWheelContent({ isPaused: isSpinning && !spin.hasEnded });
  const { list, eligibility, visitTime } = content;
  const { canSpin, eligibleStates } = eligibility;
  const isQuickSpinFirst = !hasEnoughToSpin(list.entries);
  const quickSpin = useQuickSpin();
  const [isManagingLists, setIsManagingLists] = useState(false);

  useAutomaticRefresh(list.id, visitTime.plannedTime);

  function spinActiveList(): void {
    if (canSpin && !isSpinning) {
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

  const actions = (
    <WheelActions
      quickSpinButton={
        <Button
          label="Pick something open near me"
          variant={isQuickSpinFirst ? 'accent' : 'text'}
          isDisabled={isSpinning}
          isLoading={quickSpin.isSearching}
          onPress={quickSpin.startSearch}
        />
      }
      isQuickSpinFirst={isQuickSpinFirst}
      canSpin={canSpin}
      isSpinning={isSpinning}
      onSpin={spinActiveList}
    />
  );

  return (
    <Screen backgroundColor="secondary" overlay={overlay}>
      <WheelLayout isSpinning={isSpinning} actions={actions}>
        <WheelHeader
          listLabel={
            spin?.wheelKind === 'temporary'
              ? `Open near you · ${formatPlaceCount(spin.entryStates.length)}`
              : formatListLabel(list, eligibleStates.length)
          }
          isDisabled={isSpinning}
          onListPress={showLists}
        />
        <Wheel
          entryStates={spin?.entryStates ?? eligibleStates}
          canSpin={canSpin || isSpinning}
          selectedIndex={spin?.selectedIndex}
          motion={motion}
          onSpinGesture={spinActiveList}
        />
        <WheelNotices {...content} isHidden={isSpinning} />
      </WheelLayout>
    </Screen>
  );
}
