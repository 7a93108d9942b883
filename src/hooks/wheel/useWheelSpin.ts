import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { useSpinNavigation } from './useSpinNavigation';
import { useWheelAnimation, type WheelMotion } from './useWheelAnimation';
import { useServices } from '../../services/ServicesContext';
import { pauseToasts } from '../../services/toast';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectEligibility } from '../../store/selectors/eligibility';
import { selectSettings } from '../../store/slices/settingsSlice';
import {
  clearSpinRequest,
  recordSpin,
  selectRequestedWheel,
  selectRestingAngle,
} from '../../store/slices/spinsSlice';
import { hasEnoughToSpin } from '../../utils/lists/entryList';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import type { EntryState, WheelKind } from '../../utils/wheel/eligibility';
import { createId } from '../../utils/wheel/random';
import { createSpinPlan } from '../../utils/wheel/spinPlan';
import { normalizeAngle } from '../../utils/wheel/wheelGeometry';

export interface Spin {
  wheelKind: WheelKind;
  /** Frozen at the start, so a change to the list cannot alter the spin. */
  entryStates: EntryState[];
  selectedIndex: number;
  hasEnded: boolean;
}

interface WheelSpin {
  /** Null while the wheel is idle. */
  spin: Spin | null;
  /** Nothing may cause a React commit while this is true. */
  isAnimating: boolean;
  motion: WheelMotion;
}

/** Runs the spin that `requestSpin` asked for, once this screen is in front. */
export function useWheelSpin(): WheelSpin {
  const { announceMessage, getRandomBytes, haptics, sound } = useServices();
  const { dispatch, getState } = useAppStore();
  const requestedWheel = useAppSelector(selectRequestedWheel);
  const { showPick } = useSpinNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  // Each write to storage copies the slice, which must not cause a render during a spin.
  const settings = useAppSelector(selectSettings, shallowEqual);
  const restingAngle = useAppSelector(selectRestingAngle);
  const { motion, animateSpin } = useWheelAnimation(restingAngle, settings.haptics);
  const [spin, setSpin] = useState<Spin | null>(null);
  // A second tap can arrive before the state is rendered.
  const isSpinning = useRef(false);
  const stopSound = useRef<(() => void) | null>(null);
  const isAnimating = spin?.hasEnded === false;

  useEffect(() => () => stopSound.current?.(), []);
  useEffect(() => (isAnimating ? pauseToasts() : undefined), [isAnimating]);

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
    showPick(endedSpin.wheelKind, entry, 'spin');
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

  const startSpin = useEffectEvent((wheelKind: WheelKind) => {
    dispatch(clearSpinRequest());
    const entryStates = selectEligibility(getState(), {
      wheelKind,
      now: Date.now(),
    }).eligibleStates;
    if (isSpinning.current || !hasEnoughToSpin(entryStates)) {
      return;
    }
    const plan = createSpinPlan(entryStates, restingAngle, getRandomBytes);
    const startedSpin = {
      wheelKind,
      entryStates,
      selectedIndex: plan.selectedIndex,
      hasEnded: false,
    };

    isSpinning.current = true;
    setSpin(startedSpin);
    announceMessage('Spinning');
    if (settings.sound && !isMotionReduced) {
      stopSound.current = sound.playSpinSound();
    }
    animateSpin(plan.finalAngle, entryStates.length, () =>
      endSpin(startedSpin, plan.selectedItem.entry, plan.finalAngle),
    );
  });

  useEffect(() => {
    if (requestedWheel && isFocused) {
      startSpin(requestedWheel);
    }
  }, [requestedWheel, isFocused]);

  return { spin, isAnimating, motion };
}
