import type { Coordinates } from '@noshwheel/contract';

import type { PlatformComponents } from './PlatformComponents';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type LocationPermission = 'precise' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

export type PositionFailure = 'denied' | 'servicesOff' | 'timeout';

/** `timestamp` is the time of the fix in epoch milliseconds, which can be minutes ago. */
export type PositionResult =
  { status: 'success'; coordinates: Coordinates; timestamp: number } | { status: PositionFailure };

export interface LocationService {
  /** Never shows a prompt. */
  checkPermission(): Promise<LocationPermission>;
  /** Shows the system prompt unless the permission is already granted or blocked. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves within 10 s and never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
  /** Opens the system page that holds this app's permissions. */
  openPermissionSettings(): Promise<void>;
  /** Opens the system page that is closest to the device-wide location switch. */
  openLocationSettings(): Promise<void>;
}

export interface NetworkService {
  isOffline(): boolean;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export interface HapticsService {
  /** Throttled, so it can be called at every segment boundary. */
  triggerTick(): void;
  triggerSuccess(): void;
}

export interface SoundService {
  /** Returns a function that stops the clip. A playback failure is silent. */
  playSpinSound(): () => void;
}

export interface LinkingService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export type FileFailure = 'tooLarge' | 'binary' | 'unreadable';

/** `name` is empty when the system does not report one. */
export type FilePickResult =
  | { status: 'success'; name: string; text: string }
  | { status: FileFailure; name: string }
  | { status: 'canceled' };

export type FileSaveOutcome = 'saved' | 'canceled' | 'failed';

/** Both functions open a system dialog, leave no copy behind and never reject. */
export interface FileService {
  /** Decodes UTF-8, UTF-16LE and Windows-1252. A file over `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<FilePickResult>;
  saveTextFile(name: string, text: string): Promise<FileSaveOutcome>;
}

export interface ClipboardService {
  /** Resolves to an empty string when there is no text or the user declines, and never rejects. */
  readText(): Promise<string>;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

/** Everything that only a phone provides. The entry point passes an implementation to `App`. */
export interface Services {
  apiBaseUrl: string;
  /** From app.json. */
  appVersion: string;
  storage: KeyValueStorage;
  location: LocationService;
  network: NetworkService;
  haptics: HapticsService;
  sound: SoundService;
  linking: LinkingService;
  files: FileService;
  clipboard: ClipboardService;
  crashReporter: CrashReporter;
  /** Has the screen reader speak `message`. */
  announceMessage: (message: string) => void;
  /** Cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  components: PlatformComponents;
}
