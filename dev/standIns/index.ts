import type { Adapters } from '@/adapters/registry';

import { capturePermissions } from './capturePermissions';
import { DatePicker } from './DatePicker';
import { layoutDirection } from './layoutDirection';
import { localFiles } from './localFiles';
import { localNotifications } from './localNotifications';
import { MapView } from './MapView';
import { paymentBrowser } from './paymentBrowser';
import { TimePicker } from './TimePicker';

export const standIns: Adapters = {
  backButton: {
    intercept: (handler) => {
      const handleKey = (event: KeyboardEvent) => event.key === 'Escape' && handler();
      window.addEventListener('keydown', handleKey);
      return () => window.removeEventListener('keydown', handleKey);
    },
  },
  capturePermissions,
  crashReporter: { start: () => {}, setUserId: () => {}, report: console.error },
  DatePicker,
  layoutDirection,
  localFiles,
  localNotifications,
  map: { isAvailable: true, View: MapView },
  paymentBrowser,
  sessionStorage: {
    read: async () => localStorage.getItem('session'),
    write: async (value) => localStorage.setItem('session', value),
    erase: async () => localStorage.removeItem('session'),
  },
  systemSettings: { open: async () => window.alert('A phone opens the app’s settings here.') },
  TimePicker,
};
