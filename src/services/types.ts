import type { ComponentType, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import type { CalendarDate, CurrencyCode } from '@/domain/records';

import type { Billing } from './billing';
import type { CameraViewProps, FileStorage, PhotoPicker, ShareSheet } from './media';
import type { NotificationScheduler } from './notifications';
import type { WidgetUpdater } from './widgets';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface DeviceLocale {
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: string[];
  /** The ISO 3166 code of the device's region setting. */
  regionCode: string | null;
  /** The currency of the device's region, not of its language. */
  currencyCode: CurrencyCode | null;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** The subset of AsyncStorage in use. `multiSet` need not be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
}

/** One secret value, excluded from device backups. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export interface Services {
  /** The sync server's address, or null when this build has none. */
  apiBaseUrl: string | null;
  billing: Billing;
  clock: Clock;
  deviceLocale: DeviceLocale;
  /** The model name that other linked devices list, such as `Pixel 9`. */
  deviceName: string;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  notificationScheduler: NotificationScheduler;
  /** Opens this app's page in the system settings, where a refused permission is changed. */
  openSystemSettings(): Promise<void>;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  /** Multiplies the system's font scale. */
  textScale: number;
  tokenStorage: TokenStorage;
  widgetUpdater: WidgetUpdater;
}

export interface DatePickerProps {
  /** The accessibility label of the picker's input. */
  label: string;
  value: CalendarDate;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: CalendarDate): void;
  /** Wraps the field that shows `value`; calling `openPicker` presents the picker. */
  children(openPicker: () => void): ReactNode;
}

/** Components that are implemented by native code. */
export interface NativeComponents {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** A `TextInput` that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
