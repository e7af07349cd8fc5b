import { backButton } from './backButton';
import { capturePermissions } from './capturePermissions';
import { crashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { layoutDirection } from './layoutDirection';
import { localFiles } from './localFiles';
import { localNotifications } from './localNotifications';
import { map } from './map';
import { paymentBrowser } from './paymentBrowser';
import type { Adapters } from './registry';
import { sessionStorage } from './sessionStorage';
import { systemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

export const nativeAdapters: Adapters = {
  backButton,
  capturePermissions,
  crashReporter,
  DatePicker,
  layoutDirection,
  localFiles,
  localNotifications,
  map,
  paymentBrowser,
  sessionStorage,
  systemSettings,
  TimePicker,
};
