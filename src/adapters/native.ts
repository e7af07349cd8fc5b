import { backButton } from './backButton';
import { crashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { layoutDirection } from './layoutDirection';
import { localNotifications } from './localNotifications';
import { map } from './map';
import { paymentBrowser } from './paymentBrowser';
import type { Adapters } from './registry';
import { sessionStorage } from './sessionStorage';
import { systemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

export const nativeAdapters: Adapters = {
  backButton,
  crashReporter,
  DatePicker,
  layoutDirection,
  localNotifications,
  map,
  paymentBrowser,
  sessionStorage,
  systemSettings,
  TimePicker,
};
