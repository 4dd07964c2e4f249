import type { ComponentType, Ref } from 'react';
import type { WebViewProps } from 'react-native-webview';

import type { CalendarGateway } from './calendarGateway';
import type { Unsubscribe } from './common';
import type { GuideSource } from './guideSource';
import type { KeyValueStorage } from './keyValueStorage';
import type { ReminderScheduler } from './reminderScheduler';

export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Device {
  /** Returns the ISO 639 code of the device's first language. */
  getLanguageCode(): string | null;
  /** Returns the system text size as a factor of the default size. */
  getFontScale(): number;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
  playHaptic(): void;
}

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

export interface SystemDialogs {
  shareText(text: string): Promise<void>;
  /** Asks before a destructive action, and resolves to true when the viewer confirms. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openExternalUrl(url: string): Promise<void>;
}

export interface BackgroundRefresh {
  /** Sets the function that the system runs. It is called once, outside React. */
  defineTask(runTask: () => Promise<void>): void;
  /** Registers or unregisters the task. Repeating a value has no effect. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export type WebViewHandle = { goBack(): void; injectJavaScript(script: string): void };

/** The props that a stand-in needs, narrowed to what the app passes. */
type PageProps = { source: { uri: string }; onLoadEnd(): void; onError(): void };

export type WebViewComponent = ComponentType<
  Omit<WebViewProps, keyof PageProps> & PageProps & { ref?: Ref<WebViewHandle> }
>;

/** Everything that touches the device or the network. An entry point supplies it. */
export type Services = {
  guideSource: GuideSource;
  reminderScheduler: ReminderScheduler;
  calendarGateway: CalendarGateway;
  userStorage: KeyValueStorage;
  guideStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  device: Device;
  dialogs: SystemDialogs;
  backgroundRefresh: BackgroundRefresh;
  WebView: WebViewComponent;
};
