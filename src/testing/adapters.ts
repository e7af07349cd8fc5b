import { setAdapters } from '@/adapters/registry';

/** Installs in-memory adapters, with `overrides` in place of the defaults. */
export function installTestAdapters(overrides = {}) {
  let storedSession = null;
  const adapters = {
    backButton: { intercept: () => () => {} },
    crashReporter: { start: jest.fn(), setUserId: jest.fn(), report: jest.fn() },
    DatePicker: () => null,
    layoutDirection: { isRightToLeft: () => false, reloadWithDirection: jest.fn() },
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
