import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { FileAdapters } from './fileAdapters';
import type { FileStore, FileStoreLocation } from './fileStore';
import type { MapAdapters } from './mapAdapters';
import type { PhotoSource } from './photoSource';
import type { QrScanner } from './qrScanner';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(statement: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** `requestable`: the system prompt can be shown. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface GpsFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports fixes until the returned function is called. `onUnavailable` means that location is switched off or failed. */
  watchPosition(onFix: (fix: GpsFix) => void, onUnavailable: () => void): () => void;
}

/** Each method resolves when the user cancels, and rejects only on a failure. */
export interface DocumentOutput {
  shareViewAsImage(view: View, title: string): Promise<void>;
  shareHtmlAsPdf(html: string, title: string): Promise<void>;
  printHtml(html: string): Promise<void>;
}

/** The picker is open while it is mounted. Dates are `yyyy-MM-dd`. */
export interface DatePickerProps {
  value: string;
  confirmLabel: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/** The part of the device that sessions and sync use. It has no UI, so it also runs in Node. */
export interface CoreAdapters {
  /** Holds at least the server's address as `baseURL`. */
  httpDefaults: CreateAxiosDefaults;
  appVersion: string;
  openDatabase(fileName: string): Promise<SqliteConnection>;
  openFileStore(location: FileStoreLocation, directoryName: string): FileStore;
  secureStorage: SecureStorage;
  createUuid(): string;
  getDeviceTimeMs(): number;
}

export interface DeviceAdapters extends CoreAdapters, FileAdapters, MapAdapters {
  /** ISO 639 codes, most preferred first. */
  getPreferredLanguages(): string[];
  network: NetworkMonitor;
  location: LocationProvider;
  photoSource: PhotoSource;
  documents: DocumentOutput;
  qrScanner: QrScanner;
  DatePicker: ComponentType<DatePickerProps>;
  openSystemSettings(): Promise<void>;
  playSuccessHaptic(): void;
  hideSplashScreen(): void;
}
