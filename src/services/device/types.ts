import type { ComponentType } from 'react';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Sent with every request, for a storage that needs the server's cooperation. */
  requestHeaders?: Record<string, string>;
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** A file in the device's cache. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile {
  name: string;
  /** Adds the file to a multipart request in the way that this device uploads. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FileServices {
  /** Stores the body of a 2xx response as a file. Resolves to any other response itself. */
  downloadFile(request: Request, name: string): Promise<LocalFile | Response>;
  /** Offers the file to other apps. Resolves also when the user cancels. */
  shareFile(file: LocalFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(kind: 'spreadsheet' | 'image'): Promise<PickedFile | null>;
}

export interface PdfViewProps {
  file: LocalFile;
  label: string;
  onError(error: unknown): void;
}

export interface DatePickerProps {
  /** YYYY-MM-DD. */
  value: string;
  label: string;
  language: string;
  onChange(value: string): void;
}

export interface CrashReporter {
  recordError(error: Error): void;
  setUserId(userId: string | null): void;
}

export interface Reminder {
  timestamp: number;
  title: string;
  body: string;
}

export interface Notifications {
  /** Shows the system's question if it is still open. */
  requestPermission(): Promise<void>;
  isBlocked(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Cancels every scheduled reminder and schedules these. channelName appears in Android's settings. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: () => void): () => void;
}

export interface BackgroundScheduler {
  /** Lets the system run task while the app is closed. Call it while the bundle loads. */
  registerTask(task: () => Promise<void>): Promise<void>;
}

/** What only a device provides. Each entry point passes its own. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  files: FileServices;
  crashReporter: CrashReporter;
  /** Absent in a desktop browser, which can do neither of these while its tab is closed. */
  notifications?: Notifications;
  backgroundScheduler?: BackgroundScheduler;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Language codes such as "nl", most preferred first. */
  getPreferredLanguages(): string[];
}

/** What an entry point hands to the app. Thunks receive it as their extra argument. */
export interface Environment {
  device: DeviceServices;
  apiUrl: string;
}
