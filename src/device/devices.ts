import type { SqlConnection } from '@/data/store/connection';

import type { ReceiptPrinter } from './receipt-printer';

/** Everything that the app needs from the phone. An entry point hands in one of each. */
export interface Devices {
  network: Network;
  databases: Databases;
  /** Small values that an uninstall removes. */
  preferences: KeyValueStorage;
  /** The keychain. Its values can outlive an uninstall, or vanish without one. */
  secrets: KeyValueStorage;
  crypto: Cryptography;
  camera: Camera;
  photoFiles: PhotoFiles;
  phoneBook: PhoneBook;
  notifications: Notifications;
  messenger: Messenger;
  pdfs: Pdfs;
  receiptPrinter: ReceiptPrinter;
  system: System;
}

export interface Network {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** A hint that the connection may be back, never a gate. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
}

export interface Databases {
  open(name: string): Promise<SqlConnection>;
  /** Removes a closed database. */
  remove(name: string): Promise<void>;
}

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Cryptography {
  randomBytes(count: number): Uint8Array;
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}

export type Picked<T> = { status: 'picked'; value: T } | { status: 'cancelled' | 'denied' };

export interface Camera {
  /** Asks for permission if needed. A photo is a JPEG of at most 1024 px and about 120 KB. */
  pick(source: 'camera' | 'gallery'): Promise<Picked<Uint8Array>>;
  /** The photo that was being taken when Android destroyed the app, once. */
  recover(): Promise<Uint8Array | null>;
}

/** One folder per account. A photo's name is the SHA-256 of its bytes. */
export interface PhotoFiles {
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  read(folder: string, name: string): Promise<Uint8Array | null>;
  /** An address for `Image`, valid for this run of the app only. */
  uri(folder: string, name: string): Promise<string | null>;
  removeFolder(folder: string): Promise<void>;
}

export interface PhoneBook {
  pick(): Promise<Picked<{ name: string; numbers: string[] }>>;
}

/** `blocked` can only be changed in the phone's settings. */
export type Permission = 'granted' | 'askable' | 'blocked';

export interface PlannedNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
}

export interface Notifications {
  permission(): Promise<Permission>;
  /** `channelName` is what Android's settings call these notifications. */
  requestPermission(channelName: string): Promise<Permission>;
  /** Cancels everything that is scheduled, then schedules these. */
  replaceAll(planned: PlannedNotification[], channelName: string): Promise<void>;
  showNow(content: { title: string; body: string }, channelName: string): Promise<void>;
  /** Hears each tap once, the one that started the app included. */
  onTap(listener: () => void): () => void;
}

export interface Messenger {
  /** Opens the SMS composer. False if this device has none. Whether it was sent is never known. */
  composeSms(phone: string, text: string): Promise<boolean>;
  shareText(text: string): Promise<void>;
  call(phone: string): Promise<void>;
}

export interface PdfFile {
  uri: string;
  fileName: string;
}

/** The app's typeface as base64 TrueType, because a PDF's HTML can load nothing. */
export interface Fonts {
  regular: string;
  bold: string;
}

export interface Pdfs {
  fonts(): Promise<Fonts>;
  /** Makes an A4 PDF. */
  create(html: string, fileName: string): Promise<PdfFile>;
  /** Opens the share sheet, and does not wait for it to close. */
  share(file: PdfFile): Promise<void>;
  /** Opens the print dialog. Closing it is not an error. */
  print(file: PdfFile): Promise<void>;
}

export interface System {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  vibrate(kind: 'key' | 'success'): void;
}
