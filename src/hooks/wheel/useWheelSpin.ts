import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useWheelAnimation, type WheelMotion } from './useWheelAnimation';
import { useAppNavigation, type WheelKind } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordSpin, selectRestingAngle } from '../../store/slices/listsSlice';
import { selectSettings } from '../../store/slices/settingsSlice';
import { announceMessage } from '../../utils/announceMessage';
import { hasEnoughToSpin } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { createId } from '../../utils/wheel/random';
import { createSpinPlan } from '../../utils/wheel/spinPlan';
import { normalizeAngle } from '../../utils/wheel/wheelGeometry';

export interface Spin {
  wheelKind: WheelKind;
  /** Frozen at the start, so a change to the list cannot alter the spin. */
  entries: WheelEntry[];
  selectedIndex: number;
  hasEnded: boolean;
}

interface WheelSpin {
  /** Null while the wheel is idle. */
  spin: Spin | null;
  motion: WheelMotion;
  /** Does nothing during a spin, under another screen, or with too few entries. */
  startSpin: (wheelKind: WheelKind, entries: WheelEntry[]) => void;
}

export function useWheelSpin(): WheelSpin {
  const { getRandomBytes, haptics, sound } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const settings = useAppSelector(selectSettings);
  const restingAngle = useAppSelector(selectRestingAngle);
  const { motion, animateSpin } = useWheelAnimation(restingAngle, settings.haptics);
  const [spin, setSpin] = useState<Spin | null>(null);
  // A second tap can arrive before the state is rendered.
  const isSpinning = useRef(false);
  const stopSound = useRef<(() => void) | null>(null);

  useEffect(() => () => stopSound.current?.(), []);

  // An ended spin stays drawn while the Result screen fades in over it.
  if (spin?.hasEnded && isFocused) {
    setSpin(null);
  }

  function endSpin(endedSpin: Spin, entry: WheelEntry, finalAngle: number): void {
    isSpinning.current = false;
    stopSound.current = null;
    if (settings.haptics) {
      haptics.triggerSuccess();
    }
    const { wheelKind } = endedSpin;
    navigation.navigate('SpinResult', { entry, wheelKind, selectionKind: 'spin' });
    setSpin({ ...endedSpin, hasEnded: true });
    dispatch(
      recordSpin({
        id: createId(getRandomBytes),
        entryId: entry.id,
        entryName: entry.name,
        spunAt: new Date().toISOString(),
        restingAngle: normalizeAngle(finalAngle),
      }),
    );
  }

  function startSpin(wheelKind: WheelKind, entries: WheelEntry[]): void {
    if (isSpinning.current || !navigation.isFocused() || !hasEnoughToSpin(entries)) {
      return;
    }
    const plan = createSpinPlan(entries, restingAngle, getRandomBytes);
    const startedSpin = { wheelKind, entries, selectedIndex: plan.selectedIndex, hasEnded: false };

    isSpinning.current = true;
    setSpin(startedSpin);
    announceMessage('Spinning');
    if (settings.sound && !isMotionReduced) {
      stopSound.current = sound.playSpinSound();
    }
    animateSpin(plan.finalAngle, entries.length, () =>
      endSpin(startedSpin, plan.selectedEntry, plan.finalAngle),
    );
  }

  return { spin, motion, startSpin };
}
