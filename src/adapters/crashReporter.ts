import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

export interface CrashReporter {
  start: () => void;
  setUserId: (userId: string | undefined) => void;
  report: (error: Error) => void;
}

export const crashReporter: CrashReporter = {
  start: () => {
    const apiKey: string | undefined = Constants.expoConfig?.extra?.bugsnag?.apiKey;
    // Console and network breadcrumbs could hold message text.
    if (apiKey) Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['error', 'navigation', 'state'] });
  },
  setUserId: (userId) => {
    if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
  },
  report: (error) => {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
  },
};
