import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Files } from './files';
import type { Notifier } from './notifier';
import type { KeyValueStorage, SecureStorage } from './storage';
import type {
  AppWindow,
  BackButton,
  ScreenReader,
  Clock,
  ErrorLog,
  Haptics,
  Lifecycle,
  Links,
  Localization,
  Random,
} from './system';

/** Everything that the app needs from the phone. An entry point builds it and passes it to the app root. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  notifier: Notifier;
  billing: Billing;
  files: Files;
  clock: Clock;
  random: Random;
  lifecycle: Lifecycle;
  localization: Localization;
  haptics: Haptics;
  links: Links;
  backButton: BackButton;
  screenReader: ScreenReader;
  appWindow: AppWindow;
  errorLog: ErrorLog;
}
