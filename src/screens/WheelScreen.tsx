import { type ReactElement, useState } from 'react';

import { ListManager } from '../components/Lists/ListManager';
import { QuickSpinButton } from '../components/QuickSpin/QuickSpinButton';
import { PlannedTimeSheet } from '../components/Sheets/PlannedTimeSheet';
import { QuickSpinFailureSheet } from '../components/Sheets/QuickSpinFailureSheet';
import { QuickSpinSheet } from '../components/Sheets/QuickSpinSheet';
import { Screen } from '../components/UI/Screen';
import { VisitTimeChip } from '../components/Wheel/VisitTimeChip';
import { Wheel } from '../components/Wheel/Wheel';
import { WheelActions } from '../components/Wheel/WheelActions';
import { WheelHeader } from '../components/Wheel/WheelHeader';
import { WheelLayout } from '../components/Wheel/WheelLayout';
import { WheelNotices } from '../components/Wheel/WheelNotices';
import { useActiveListGuard } from '../hooks/lists/useActiveListGuard';
import { useAutomaticRefresh } from '../hooks/lists/useAutomaticRefresh';
import { useQuickSpin } from '../hooks/wheel/useQuickSpin';
import { useSpinNavigation } from '../hooks/wheel/useSpinNavigation';
import { useWheelContent } from '../hooks/wheel/useWheelContent';
import { useWheelSpin } from '../hooks/wheel/useWheelSpin';
import { useAppDispatch } from '../store/hooks';
import { dismissQuickSpin } from '../store/slices/quickSpinSlice';
import type { EntryList } from '../utils/lists/entryList';
import { formatAreaChoice } from '../utils/search/areaChoice';
import { formatPlaceCount } from '../utils/text/countText';

type SheetName = 'lists' | 'time' | 'options' | 'area';

function formatListLabel({ name, entries }: EntryList, eligibleCount: number): string {
  return eligibleCount < entries.length
    ? `${name} · ${eligibleCount} of ${entries.length}`
    : `${name} · ${formatPlaceCount(entries.length)}`;
}

export function WheelScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { spin, isAnimating, motion } = useWheelSpin();
  const { spinWheel } = useSpinNavigation();
  const isSpinning = spin !== null;
  const content = useWheelContent({ isPaused: isAnimating });
  const { list, eligibility, visitTime } = content;
  const { canSpin, eligibleStates } = eligibility;
  const isQuickSpinFirst = !eligibility.hasEnoughEntries;
  const quickSpin = useQuickSpin();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  useActiveListGuard(isSpinning);
  useAutomaticRefresh(content);

  function spinActiveList(): void {
    if (canSpin && !isSpinning) {
      spinWheel('saved');
    }
  }

  function openSheet(name: SheetName): void {
    dispatch(dismissQuickSpin());
    setSheetName(name);
  }

  function closeSheet(): void {
    setSheetName(null);
  }

  function renderSheet(): ReactElement | null {
    switch (sheetName) {
      case 'lists':
        return <ListManager onClose={closeSheet} />;
      case 'time':
        return <PlannedTimeSheet visitTime={visitTime} onClose={closeSheet} />;
      case 'options':
      case 'area':
        return (
          <QuickSpinSheet initialStep={sheetName} visitTime={visitTime} onClose={closeSheet} />
        );
      case null:
        return (
          quickSpin.failure && (
            <QuickSpinFailureSheet
              failure={quickSpin.failure}
              visitTime={visitTime}
              canSpinList={canSpin}
              onSpinList={spinActiveList}
              onEditOptions={() => openSheet('options')}
              onEditArea={() => openSheet('area')}
            />
          )
        );
    }
  }

  const notices = <WheelNotices {...content} isHidden={isSpinning} />;
  const actions = (
    <WheelActions
      quickSpinButton={
        <QuickSpinButton
          visitTime={visitTime}
          isPrimary={isQuickSpinFirst}
          isDisabled={isSpinning}
          onEditOptions={() => openSheet('options')}
        />
      }
      isQuickSpinFirst={isQuickSpinFirst}
      canSpin={canSpin}
      isSpinning={isSpinning}
      onSpin={spinActiveList}
    />
  );

  return (
    <Screen backgroundColor="secondary" overlay={renderSheet()}>
      <WheelLayout isSpinning={isSpinning} notices={notices} actions={actions}>
        <WheelHeader
          listLabel={
            spin?.wheelKind === 'temporary'
              ? `${formatAreaChoice(quickSpin.request.areaChoice)} · ${formatPlaceCount(spin.entryStates.length)}`
              : formatListLabel(list, eligibleStates.length)
          }
          isDisabled={isSpinning}
          onListPress={() => openSheet('lists')}
        >
          {(!isQuickSpinFirst || visitTime.plannedTime !== null) && (
            <VisitTimeChip
              visitTime={visitTime}
              isDisabled={isSpinning}
              onPress={() => openSheet('time')}
            />
          )}
        </WheelHeader>
        <Wheel
          entryStates={spin?.entryStates ?? eligibleStates}
          canSpin={canSpin || isSpinning}
          selectedIndex={spin?.selectedIndex}
          motion={motion}
          onSpinGesture={spinActiveList}
        />
      </WheelLayout>
    </Screen>
  );
}
