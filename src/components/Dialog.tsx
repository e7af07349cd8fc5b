import { Keyboard, Modal, View } from 'react-native';
import { create } from 'zustand';

import { getAdapters } from '@/adapters/registry';
import { t } from '@/i18n';
import { ThemeScope } from '@/theme/ThemeScope';

import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const useDialog = create<{
  dialog: (Question & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ dialog: null }));

/** Shows a dialog, and resolves to true when the user confirms. */
export function askConfirmation(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  useDialog.getState().dialog?.resolve(false);
  return new Promise((resolve) => useDialog.setState({ dialog: { ...question, resolve } }));
}

/** Explains a refused permission, and offers the phone's settings. */
export async function explainRefusedPermission(title: string, message: string): Promise<void> {
  if (await askConfirmation({ title, message, confirmLabel: t('common.openSettings') })) {
    await getAdapters().systemSettings.open();
  }
}

export function DialogHost() {
  const dialog = useDialog((state) => state.dialog);
  if (!dialog) return null;

  const closeDialog = (isConfirmed: boolean) => {
    useDialog.setState({ dialog: null });
    dialog.resolve(isConfirmed);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(false)}
    >
      <ThemeScope>
        <View className="flex-1 justify-center bg-scrim p-6">
          <View className="gap-2 rounded-3xl bg-surface p-6 pb-3">
            <Text role="heading" variant="header" align="center">
              {dialog.title}
            </Text>
            <Text color="secondaryText" align="center" className="mb-3">
              {dialog.message}
            </Text>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => closeDialog(false)}
            />
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
