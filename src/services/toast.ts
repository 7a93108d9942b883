import { Keyboard } from 'react-native';

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 8_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
}

/** At most one without an action, followed by at most one with an action. */
let toasts: Toast[] = [];
const listeners = new Set<() => void>();
/** Null unless the toasts are paused. */
let deferredChanges: (() => void)[] | null = null;

function scheduleChange(change: () => void): void {
  if (deferredChanges) {
    deferredChanges.push(change);
  } else {
    change();
  }
}

function setToasts(nextToasts: Toast[]): void {
  toasts = nextToasts;
  listeners.forEach(listener => listener());
}

export function getToasts(): Toast[] {
  return toasts;
}

export function subscribeToToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Replaces only the toast of the same kind, so a plain message never displaces an Undo. */
function addToast(toast: Toast): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  setToasts(
    toast.action
      ? [...toasts.filter(other => !other.action), toast]
      : [toast, ...toasts.filter(other => other.action)],
  );
  const visibleMs = toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS;
  setTimeout(() => scheduleChange(() => hideToast(toast)), visibleMs);
}

export function showToast(message: string, { action }: { action?: ToastAction } = {}): void {
  scheduleChange(() => addToast({ message, action }));
}

/** No toast appears or times out until the returned function is called. */
export function pauseToasts(): () => void {
  const changes: (() => void)[] = [];
  deferredChanges = changes;
  return function resumeToasts() {
    deferredChanges = null;
    changes.forEach(change => change());
  };
}

export function hideToast(toast: Toast): void {
  if (toasts.includes(toast)) {
    setToasts(toasts.filter(other => other !== toast));
  }
}

export function hideAllToasts(): void {
  setToasts([]);
}
