import type { Instant } from '@/domain/time/days';
import type { ThemeChoice } from '@/domain/records';
import type { Region } from '@/domain/wording/region';
import type { Log } from '@/helper/log';
import type { Archive } from './archive';
import type { Files } from './files';
import type { Images } from './images';
import type { Keychain } from './keychain';
import type { Pdf } from './pdf';
import type { Repository } from './repository';
import type { Scheduler } from './scheduler';

export interface Clock {
  now(): Instant;
}

export type CameraResult =
  /** `path` is a temporary file, which the caller removes. */
  | { type: 'taken'; path: string }
  /** `permanent` means that only the system's settings can allow it now. */
  | { type: 'refused'; permanent: boolean }
  | { type: 'cancelled' }
  | { type: 'unavailable' };

export interface Camera {
  /** Asks for permission first. The photo is a JPEG with no location in it. */
  takePhoto(): Promise<CameraResult>;
  /** The temporary file of a photo that was taken after the app had been killed, location and all. */
  lostPhoto(): Promise<string | null>;
}

export interface SharedFile {
  /** Inside the `outbox` folder. */
  path: string;
  mimeType: string;
  title: string;
}

/** After `handedOver` the other app may still be reading the file, so it must stay for now. */
export type ShareResult = 'finished' | 'handedOver' | 'cancelled';

export interface Sharing {
  share(file: SharedFile): Promise<ShareResult>;
  /** Several files of any kinds, all inside the `outbox` folder. */
  shareAll(paths: readonly string[], title: string): Promise<ShareResult>;
}

export type Paper = 'a4' | 'letter';

export interface Printer {
  /** Draws self-contained HTML into a PDF file at `path`. */
  toPdf(html: string, path: string, paper: Paper): Promise<void>;
}

export type PreferenceKey =
  | 'setupDone'
  | 'settings'
  | 'resetPending'
  | 'restoreBegun'
  | 'cameraOpenFor'
  | 'wrongTries'
  | 'remindersOffered'
  | 'debtSort'
  | 'log';

/** Small values that are read synchronously. The database wins where they disagree. */
export interface Preferences {
  get(key: PreferenceKey): string | undefined;
  set(key: PreferenceKey, value: string): void;
  clear(): void;
}

export interface StoreReview {
  /** Opens the store's review prompt. The store may choose to show nothing. */
  request(): Promise<void>;
}

/** The operating system around the app. Each `on…` returns a function that stops it. */
export interface Shell {
  region(): Region;
  /** Called with false when the app leaves the screen, and true when it returns. */
  onForeground(listener: (inForeground: boolean) => void): () => void;
  /** Android's back button. The newest listener goes first, and true stops the rest. */
  onBack(listener: () => boolean): () => void;
  /** Does what Android's back button does on the first screen. */
  leave(): void;
  /** iOS draws a share sheet above the lock, so it must go after this long away. Null is never. */
  closeShareSheetAfter(ms: number | null): void;
  openSettings(): Promise<void>;
  /** Makes the system's own parts, such as the date picker, follow the app's theme. */
  applyTheme(theme: ThemeChoice): void;
  /** Keeps the app's content out of the app switcher. */
  hideFromSwitcher(): Promise<void>;
  secureRandomBytes(count: number): Uint8Array;
}

/** `view` is the value of a mounted component's ref. */
export interface ScreenReader {
  announce(message: string): void;
  focus(view: unknown): void;
  /** Takes a view out of keyboard reach while something covers it. */
  setCovered(view: unknown, covered: boolean): void;
}

/** Everything outside the app's own code. An entry point hands these to `App`. */
export interface Services {
  archive: Archive;
  camera: Camera;
  clock: Clock;
  files: Files;
  images: Images;
  keychain: Keychain;
  log: Log;
  pdf: Pdf;
  preferences: Preferences;
  printer: Printer;
  repository: Repository;
  review: StoreReview;
  scheduler: Scheduler;
  screenReader: ScreenReader;
  sharing: Sharing;
  shell: Shell;
}
