import type { SqlDriver } from './database/sqlDriver';
import type { FileStore } from './fileStore';

export type Unsubscribe = () => void;

/** Holds the session token in the platform keychain. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Listeners are called on changes only, not with the current value. */
export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Listeners are called on changes only, not with the current value. */
export interface AppStateMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  /** Resolves to '' if the clipboard holds no text. iOS may prompt, so call it on a press only. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface LinkOpener {
  /** Opens `url` in the system browser. Rejects if no app can open it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

/** A temporary file: copy it to keep it. */
export interface PickedFile {
  uri: string;
  mimeType: string;
}

export type PhotoPickerResult =
  ({ status: 'picked' } & PickedFile) | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Rejects if the selected photo cannot be read. */
  pickPhoto(): Promise<PhotoPickerResult>;
}

export interface PickedDocument {
  uri: string;
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null;
}

export type DocumentPickerResult =
  ({ status: 'picked' } & PickedDocument) | { status: 'cancelled' };

export interface DocumentPicker {
  /** Rejects if the selected file cannot be read. */
  pickDocument(): Promise<DocumentPickerResult>;
}

export interface SharedFile {
  uri: string;
  mimeType: string;
  name: string;
}

/** Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

/**
 * Delivers the links and text that other apps share to this one. They are stored, across restarts,
 * until a listener subscribes, and delivered once, oldest first. `texts` is never empty.
 */
export interface ShareReceiver {
  subscribe(listener: (texts: string[]) => void): Unsubscribe;
}

export type PageFetchFailure = 'timeout' | 'too_large' | 'http_error' | 'network_error';

export type PageFetchResult =
  { status: 'fetched'; url: string; html: string } | { status: 'failed'; reason: PageFetchFailure };

export interface PageFetcher {
  /** Sends no token and no cookie, and never rejects. The result's `url` is the one after redirects. */
  fetchPage(url: string): Promise<PageFetchResult>;
}

export type IdentityProviderName = 'apple' | 'google';

export type IdentityResult =
  | { status: 'signedIn'; identityToken: string; authorizationCode?: string | null }
  | { status: 'cancelled' };

export interface IdentityProvider {
  isAvailable: boolean;
  /** Rejects on any failure other than the user's cancellation. */
  requestIdentityToken(): Promise<IdentityResult>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface Notifier {
  /** Prompts if the user has not decided yet, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** False if Android may deliver a notification late while the app is in the background. */
  canScheduleExactly(): Promise<boolean>;
  /** Opens the system's page on which the user makes `canScheduleExactly` true. */
  openAlarmSettings(): Promise<void>;
  /** Replaces any notification with the same `id`. A past `timestamp` shows it at once. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}

/** Everything that the app needs from the platform. The entry point passes it to `<App>`. */
export interface DeviceServices {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  appStateMonitor: AppStateMonitor;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  identityProviders: Record<IdentityProviderName, IdentityProvider>;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pageFetcher: PageFetcher;
  photoPicker: PhotoPicker;
  shareReceiver: ShareReceiver;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  sqlDriver: SqlDriver;
  tokenStore: TokenStore;
}
