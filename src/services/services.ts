import type { Position } from '../../domain/records/circuit';
import type { LoggerAccess } from './loggers/loggerClient';

/** All that the app uses of the world outside it. The entry point hands these to `<App>`. */
export interface Services {
  apiUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  network: Network;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  files: FileStorage;
  crypto: Cryptography;
  loggers: LoggerAccess;
  wifi: Wifi;
  location: Locator;
  picker: FilePicker;
  sharing: Sharing;
  links: Links;
  crashReporter: CrashReporter;
}

type Unsubscribe = () => void;

export interface Network {
  /** Connected doesn't mean that the server is reachable: a logger's Wi-Fi counts too. */
  subscribe(onChange: (isConnected: boolean) => void): Unsubscribe;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecretStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  onProgress: (sentBytes: number, totalBytes: number) => void;
  signal: AbortSignal;
}

interface UploadResponse {
  status: number;
  /** Their names can be in any letter case. */
  headers: Record<string, string>;
  body: string;
}

/** The app's own folder. Paths are relative to it, and writing makes missing folders. */
export interface FileStorage {
  read(path: string): Promise<Uint8Array>;
  /** Replaces the file in one step, so a crash never leaves half of it. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The address at which an `Image` can load the file. */
  uriOf(path: string): Promise<string>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** Posts the file as the multipart field `file`. Resolves for any status that comes back. */
  upload(path: string, request: UploadRequest): Promise<UploadResponse>;
}

export interface Cryptography {
  newId(): string;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
}

export interface Wifi {
  /** Keeps the phone's traffic on its Wi-Fi, internet or not, until `work` has settled. */
  holdDuring<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Opens the system's Wi-Fi settings, or the nearest page that the system allows. */
  openSettings(): Promise<void>;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Locator {
  permission(): Promise<LocationPermission>;
  /** Shows the system's prompt. */
  askPermission(): Promise<LocationPermission>;
  /** Null without permission or without a fix. Never prompts. */
  position(): Promise<Position | null>;
}

/** A file outside the app's folder. Its size is known before it is read. */
export interface OutsideFile {
  name: string;
  mime: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Each picker resolves with no files when the user cancels. */
export interface FilePicker {
  pickDocuments(options: { multiple: boolean }): Promise<OutsideFile[]>;
  pickPhotos(): Promise<OutsideFile[]>;
}

export interface OutgoingFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export interface Sharing {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the file in another app. Absent where the share sheet is the way to do that. */
  viewFile?: (file: OutgoingFile) => Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Both subscriptions also deliver the link or file that launched the app, once. */
export interface Links {
  onLink(listener: (url: string) => void): Unsubscribe;
  /** A file that another app opened with Kerbline. */
  onFile(listener: (file: OutsideFile) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens Kerbline's page in the system's settings, where its permissions are. */
  openAppSettings(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  report(error: unknown): void;
}
