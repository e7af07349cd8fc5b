import { BackHandler } from 'react-native';

export interface BackButton {
  /** Routes Android's Back to `handler` until the returned function is called. */
  intercept: (handler: () => void) => () => void;
}

export const backButton: BackButton = {
  intercept: (handler) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
