import { useEffect } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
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

function closeDialog(isConfirmed: boolean): void {
  const { dialog } = useDialog.getState();
  useDialog.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

/** Shows a dialog, and resolves to true when the user confirms. */
export function askConfirmation(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  closeDialog(false);
  return new Promise((resolve) => useDialog.setState({ dialog: { ...question, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    isDestructive: true,
  });
}

/** Explains a refused permission, and offers the phone's settings. */
export async function explainRefusedPermission(title: string, message: string): Promise<void> {
  if (await askConfirmation({ title, message, confirmLabel: t('common.openSettings') })) {
    await getAdapters().systemSettings.open();
  }
}

/** Unmounting cancels the open dialog. */
export function DialogHost() {
  const dialog = useDialog((state) => state.dialog);
  useEffect(() => () => closeDialog(false), []);
  if (!dialog) return null;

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
        <View className="flex-1 justify-center bg-scrim px-6 py-16">
          <View className="shrink gap-2 rounded-3xl bg-surface p-6 pb-3">
            <Text role="heading" variant="header" align="center">
              {dialog.title}
            </Text>
            <ScrollView tabIndex={0} alwaysBounceVertical={false} className="mb-3 grow-0">
              <Text color="secondaryText" align="center">
                {dialog.message}
              </Text>
            </ScrollView>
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
