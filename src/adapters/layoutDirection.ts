import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirection {
  isRightToLeft: () => boolean;
  reloadWithDirection: (isRightToLeft: boolean) => Promise<void>;
}

export const layoutDirection: LayoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,
  reloadWithDirection: (isRightToLeft) => {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    return reloadAppAsync();
  },
};
