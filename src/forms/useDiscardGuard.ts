import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '@/components/Dialog';

/** Asks before the user leaves a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
