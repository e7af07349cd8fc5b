import { Linking } from 'react-native';

export interface SystemSettings {
  open: () => Promise<void>;
}

export const systemSettings: SystemSettings = { open: () => Linking.openSettings() };
