// What the browser preview and the tests cannot run. Each entry point passes its own set.
import type { BackButton } from './backButton';
import type { CapturePermissions } from './capturePermissions';
import type { CrashReporter } from './crashReporter';
import type { DatePickerComponent } from './DatePicker';
import type { LayoutDirection } from './layoutDirection';
import type { LocalFiles } from './localFiles';
import type { LocalNotifications } from './localNotifications';
import type { MapAdapter } from './map';
import type { PaymentBrowser } from './paymentBrowser';
import type { SessionStorage } from './sessionStorage';
import type { SystemSettings } from './systemSettings';
import type { TimePickerComponent } from './TimePicker';

export interface Adapters {
  backButton: BackButton;
  capturePermissions: CapturePermissions;
  crashReporter: CrashReporter;
  DatePicker: DatePickerComponent;
  layoutDirection: LayoutDirection;
  localFiles: LocalFiles;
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
