import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

import { ToastList } from './ToastList';
import { useBottomPadding } from '../../hooks/useBottomPadding';

interface ToastAreaProps {
  /** An open sheet or dialog shows the toasts itself. */
  hasOverlay: boolean;
  children: ReactNode;
}

const ToastAreaContext = createContext({ hasOverlay: false, setHasSlot(_hasSlot: boolean) {} });

/**
 * Shows the toasts as a row of the layout, so they cover nothing. It belongs between a screen's
 * scrolling content and its bottom buttons, where it shortens the former and moves neither.
 */
export function ToastSlot(): ReactElement {
  const { setHasSlot } = useContext(ToastAreaContext);
  useLayoutEffect(() => {
    setHasSlot(true);
    return () => setHasSlot(false);
  }, [setHasSlot]);
  return <ScreenToasts />;
}

/** The content of a `Screen`. When it has no `ToastSlot`, the toasts follow it. */
export function ToastArea({ hasOverlay, children }: ToastAreaProps): ReactElement {
  const [hasSlot, setHasSlot] = useState(false);
  const paddingBottom = useBottomPadding();
  return (
    <ToastAreaContext value={{ hasOverlay, setHasSlot }}>
      {children}
      {!hasSlot && <ScreenToasts paddingBottom={paddingBottom} />}
    </ToastAreaContext>
  );
}

function ScreenToasts({ paddingBottom }: { paddingBottom?: number }): ReactNode {
  const { hasOverlay } = useContext(ToastAreaContext);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const toastList = !hasOverlay && <ToastList paddingBottom={paddingBottom} />;
  return isInNavigator ? <WhileFocused>{toastList}</WhileFocused> : toastList;
}

function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}
