import { setAdapters } from '@/adapters/registry';

/** Installs in-memory adapters, with `overrides` in place of the defaults. */
export function installTestAdapters(overrides = {}) {
  let storedSession = null;
  const adapters = {
    backButton: { intercept: () => () => {} },
    capturePermissions: { request: jest.fn(async () => true) },
    crashReporter: { start: jest.fn(), setUserId: jest.fn(), report: jest.fn() },
    DatePicker: () => null,
    layoutDirection: { isRightToLeft: () => false, reloadWithDirection: jest.fn() },
    localFiles: {
      getSize: async () => 100,
      readChunk: async (_uri, _offset, length) => new ArrayBuffer(length),
    },
    localNotifications: {
      getPermission: async () => 'granted',
      requestPermission: jest.fn(),
      show: jest.fn(),
      clear: jest.fn(),
      listenForTaps: () => () => {},
    },
    map: { isAvailable: false, View: () => null },
    paymentBrowser: { open: jest.fn() },
    sessionStorage: {
      read: async () => storedSession,
      write: async (value) => void (storedSession = value),
      erase: async () => void (storedSession = null),
    },
    systemSettings: { open: jest.fn() },
    TimePicker: () => null,
    ...overrides,
  };
  setAdapters(adapters);
  return adapters;
}
