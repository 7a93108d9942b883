import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { ToastSlot } from '../UI/Toast';

/** Whether the content of `WheelLayout` is taller than its viewport. */
export const CanScrollContext = createContext(false);

interface WheelLayoutProps {
  isSpinning: boolean;
  /** Fixed at the bottom, except with large text, where they would fill the screen. */
  actions: ReactNode;
  children: ReactNode;
}

export function WheelLayout({ isSpinning, actions, children }: WheelLayoutProps): ReactElement {
  const hasLargeText = useHasLargeText();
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
        {hasLargeText && actions}
      </ScrollView>
      {!hasLargeText && (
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
