import type { Language, LonLat, PaidPlanId, StoreReceipt } from '@vencejo/core';
import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

/** Holds the session token in the keychain. */
export interface SecureStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The app's private directory. Paths are relative to it; writes create parent directories. */
export interface FileStorage {
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Readers never see a partially written file. */
  writeText(path: string, text: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Lists the files directly inside `directory`; a missing directory has none. */
  listFiles(directory: string): Promise<{ name: string; sizeBytes: number }[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  copyPickedFile(file: PickedFile, path: string): Promise<void>;
  readPickedFile(file: PickedFile): Promise<Uint8Array>;
  /** A URI that `Image` and `PdfViewer` can display. */
  getUri(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** A multipart body whose `file` field is the file at `path`. */
  createUploadBody(path: string, file: { name: string; mime: string }): Promise<FormData>;
  /** Rejects, leaving nothing at `path`, unless the server answers 200. */
  downloadFile(url: string, headers: Record<string, string>, path: string): Promise<void>;
}

export type LocationResult =
  | { status: 'located'; coordinates: LonLat; accuracyM: number }
  | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  getCurrentLocation(): Promise<LocationResult>;
}

/** A temporary file. Copy it with `FileStorage.copyPickedFile` to keep it. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Pickers {
  takePhoto(): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  /** `attachment` offers PDFs and images; `area` offers KML, KMZ and GeoJSON. */
  pickDocument(kind: 'attachment' | 'area'): Promise<PickResult>;
}

export interface PdfFile {
  uri: string;
  fileName: string;
}

export interface PdfMaker {
  /** Renders `html` on A4 pages. `fileName` includes the extension. */
  createPdf(html: string, fileName: string): Promise<PdfFile>;
}

export interface ShareRequest {
  file: PdfFile;
  target: 'sheet' | 'email' | 'whatsapp';
  subject: string;
  message: string;
}

export interface Sharing {
  /** Dismissing the sheet is not an error. */
  sharePdf(request: ShareRequest): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderNotification {
  id: string;
  title: string;
  body: string;
  /** The user-visible name of the Android notification channel. */
  channelName: string;
  /** Epoch milliseconds. A time that has passed displays the notification immediately. */
  fireAtMs: number;
  /** A `vencejo://` URL, delivered through `Links` when the notification is pressed. */
  link: string;
}

export interface Reminders {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getPendingIds(): Promise<string[]>;
  /** Replaces any pending notification with the same id. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAllNotifications(): Promise<void>;
}

export interface Links {
  /** Opens an `https:`, `http:`, `mailto:` or `tel:` URL in another app. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The `vencejo://` URL that launched the app, from a link or a notification. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface MapFrameHandle {
  postMessage(message: string): void;
}

export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  accessibilityLabel: string;
  onMessage(message: string): void;
}

export interface PdfViewerProps {
  uri: string;
  onError(): void;
}

/** The picker is open while it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  title: string;
  initialTime: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: StoreReceipt } | { status: 'cancelled' | 'pending' | 'failed' };

export interface Billing {
  getPlans(): Promise<{ planId: PaidPlanId; monthlyPrice: number; currency: string }[]>;
  /** The store embeds `userId` in the receipt, which binds the purchase to that account. */
  purchase(planId: PaidPlanId, userId: string): Promise<PurchaseResult>;
  /** Lists the store account's current purchases. It must not prompt: it also runs unattended. */
  restore(): Promise<StoreReceipt[]>;
}

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Device {
  secureStore: SecureStore;
  storage: KeyValueStorage;
  files: FileStorage;
  location: LocationProvider;
  pickers: Pickers;
  sharing: Sharing;
  pdfMaker: PdfMaker;
  reminders: Reminders;
  links: Links;
  connectivity: Connectivity;
  copyText(text: string): void;
  /** A random UUID. */
  createId(): string;
  getLanguage(): Language;
  MapFrame: ComponentType<MapFrameProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Absent in builds without store billing. */
  billing?: Billing;
}
