import { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SearchField } from '../UI/SearchField';

/** Takes the focus once its sheet is open. `autoFocus` would take it while still off screen. */
export function SheetSearchField(fieldProps: ComponentProps<typeof SearchField>): ReactElement {
  const input = useRef<TextInput>(null);
  const { animatedIndex } = useBottomSheet();

  function focusInput(): void {
    input.current?.focus();
  }

  useAnimatedReaction(
    () => animatedIndex.get() === 0,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) {
        scheduleOnRN(focusInput);
      }
    },
  );

  return <SearchField ref={input} {...fieldProps} />;
}
