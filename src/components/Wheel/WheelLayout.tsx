import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWheelSize } from '../../hooks/wheel/useWheelSize';
import { ToastSlot } from '../UI/Toast';

/** Whether the content of `WheelLayout` is taller than its viewport. */
export const CanScrollContext = createContext(false);

interface WheelLayoutProps {
  isSpinning: boolean;
  notices: ReactNode;
  /** Fixed at the bottom, unless they would then hide the notices. */
  actions: ReactNode;
  children: ReactNode;
}

export function WheelLayout({
  isSpinning,
  notices,
  actions,
  children,
}: WheelLayoutProps): ReactElement {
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
        <View style={styles.notices}>
          {notices}
          {fitsWindow && (
            <View style={[styles.toasts, isSpinning && styles.toastsDuringSpin]}>
              <ToastSlot />
            </View>
          )}
        </View>
        {!fitsWindow && actions}
      </ScrollView>
      {fitsWindow && actions}
    </CanScrollContext>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated wheel must not add to the scrollable area.
  content: { flexGrow: 1, overflow: 'hidden' },
  notices: { marginTop: 'auto' },
  // Above the notices, which a row of their own would cut off.
  toasts: { position: 'absolute', bottom: '100%', left: 0, right: 0 },
  // The notices are hidden then.
  toastsDuringSpin: { bottom: 0 },
});
