import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

/** Returns a function that shows `message` as a toast and leaves the editor. */
export function useCloseEditor() {
  const navigation = useNavigation();
  return (message = t('business.saved')) => {
    showToast(message);
    navigation.goBack();
  };
}
