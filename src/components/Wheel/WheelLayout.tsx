import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useWheelSize } from '../../hooks/wheel/useWheelSize';
import { ToastSlot } from '../UI/Toast';

/** Whether the content of `WheelLayout` is taller than its viewport. */
export const CanScrollContext = createContext(false);

interface WheelLayoutProps {
  isSpinning: boolean;
  /** Fixed at the bottom, unless they would then hide the notices. */
  actions: ReactNode;
  children: ReactNode;
}

export function WheelLayout({ isSpinning, actions, children }: WheelLayoutProps): ReactElement {
  const { fitsWindow } = useWheelSize();
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // With large text, Spin is reached by scrolling the wheel out of view.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [isSpinning]);

  return (
    <CanScrollContext value={contentHeight - viewportHeight > 1}>
      <ScrollView
        ref={scrollView}
        bounces={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
        {!fitsWindow && actions}
      </ScrollView>
      {fitsWindow && (
        <>
          <ToastSlot />
          {actions}
        </>
      )}
    </CanScrollContext>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated wheel must not add to the scrollable area.
  content: { flexGrow: 1, overflow: 'hidden' },
});
