export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type PhotoSource = 'camera' | 'gallery';

/** A file as the camera or the gallery gives it. */
export interface ChosenFile {
  uri: string;
  mimeType?: string;
}

/** `unavailable` is a browser, where the app shows its own notice instead. */
export type NotificationPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

export interface Notice {
  /** A second notice with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Handed back when the notice is tapped. */
  data: Record<string, unknown>;
}

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question while the system allows it. `channelName` is what Android's settings list. */
  ask(channelName: string): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** False when the system will not show it. */
  show(notice: Notice): Promise<boolean>;
  /** Takes the given notices, or all of them, out of the tray. */
  dismiss(ids?: string[]): Promise<void>;
  /** Hears taps, starting with the one that launched the app. Returns how to stop. */
  onTap(listener: (data: Notice['data']) => void): () => void;
}

export interface BackgroundCheck {
  /** Call as the bundle loads: the system may start the app with no screen, only to run this. */
  define(work: () => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}
