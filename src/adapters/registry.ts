// What the browser preview and the tests cannot run. Each entry point passes its own set.
import type { BackButton } from './backButton';
import type { CrashReporter } from './crashReporter';
import type { DatePickerComponent } from './DatePicker';
import type { LayoutDirection } from './layoutDirection';
import type { LocalNotifications } from './localNotifications';
import type { MapAdapter } from './map';
import type { PaymentBrowser } from './paymentBrowser';
import type { SessionStorage } from './sessionStorage';
import type { SystemSettings } from './systemSettings';
import type { TimePickerComponent } from './TimePicker';

export interface Adapters {
  backButton: BackButton;
  crashReporter: CrashReporter;
  DatePicker: DatePickerComponent;
  layoutDirection: LayoutDirection;
  localNotifications: LocalNotifications;
  map: MapAdapter;
  paymentBrowser: PaymentBrowser;
  sessionStorage: SessionStorage;
  systemSettings: SystemSettings;
  TimePicker: TimePickerComponent;
}

let currentAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) throw new Error('getAdapters was called before setAdapters.');
  return currentAdapters;
}
