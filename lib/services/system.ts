type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever the minute changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Random {
  createId(): string;
  /** Returns cryptographically secure bytes. */
  createBytes(byteCount: number): Uint8Array;
}

/** `inactive` occurs only on iOS: in the app switcher and under system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Restarts the JavaScript runtime. */
  restart(): Promise<void>;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  currency: string;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string;
}

export interface Localization {
  getLocale(): DeviceLocale;
}

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'error'): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Android's Back button or gesture. */
export interface BackButton {
  /** The latest handler runs first. One that returns true consumes the press. */
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface ScreenReader {
  announce(message: string): void;
  /** Moves the screen reader's focus to a mounted host component. */
  focus(view: object): void;
}

/** The native window behind the React tree. */
export interface AppWindow {
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
  /** Keeps the window's content out of the app switcher. Call at every root mount. */
  protectContent(): Promise<void>;
}

/** Receives failures that the user cannot act on. Nothing that it receives leaves the phone. */
export interface ErrorLog {
  record(error: unknown): void;
}
