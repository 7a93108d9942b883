import type { Coordinates } from '@noshwheel/contract';

import type {
  FileSaveOutcome,
  LocationPermission,
  PositionResult,
} from '../../src/services/Services';

const BEVERLY_HILLS = { latitude: 34.0736204, longitude: -118.4003563 };

/** Without a `timestamp`, the fix is from the time of each request. */
export type FakePosition = PositionResult | { status: 'success'; coordinates: Coordinates };

/** The state behind the fake services. Set a field to arrange a case; read one to assert on it. */
export class FakeDevice {
  permission: LocationPermission = 'precise';
  /** What the user selects when the system prompts for a `denied` permission. */
  promptResponse: LocationPermission = 'denied';
  promptCount = 0;
  position: FakePosition = { status: 'success', coordinates: BEVERLY_HILLS };
  hasMap = true;
  canOpenUrls = true;
  /** Null cancels the picker, and a null `content` cannot be read. */
  fileToPick: { name: string; content: string | Uint8Array | null } | null = null;
  saveOutcome: FileSaveOutcome = 'saved';
  clipboardText = '';
  soundPlayCount = 0;
  readonly savedFiles: { name: string; text: string }[] = [];
  readonly openedSettings: ('permission' | 'location')[] = [];
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly hapticEvents: ('tick' | 'success')[] = [];
  readonly capturedErrors: unknown[] = [];
  readonly storedItems = new Map<string, string>();
  readonly announcements: string[] = [];
  /** Change it with `setOffline`. */
  isOffline = false;

  private readonly networkListeners = new Set<(isOffline: boolean) => void>();

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.networkListeners.forEach(listener => listener(isOffline));
  }

  subscribeToNetwork(listener: (isOffline: boolean) => void): () => void {
    this.networkListeners.add(listener);
    listener(this.isOffline);
    return () => this.networkListeners.delete(listener);
  }

  requestPermission(): LocationPermission {
    if (this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptResponse;
    }
    return this.permission;
  }
}
