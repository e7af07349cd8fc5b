import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';

import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  /** The result of `useApiForm`. */
  formState: { submit: () => void; isSubmitting: boolean; hasUnsavedChanges: boolean };
  header?: ReactNode;
  submitLabel?: string;
  /** An outline button before the submit button. */
  secondaryAction?: ButtonProps;
  /** Disables the submit button, and counts as an unsaved change. */
  isUploading?: boolean;
  /** Lets the screen close without asking about unsaved changes. */
  isDeleted?: boolean;
}

/** A screen that edits one record: its fields, a pinned submit button and the discard guard. */
export function FormScreen({
  title,
  formState,
  header,
  submitLabel = t('common.save'),
  secondaryAction,
  isUploading = false,
  isDeleted = false,
  children,
}: FormScreenProps) {
  useDiscardGuard((formState.hasUnsavedChanges || isUploading) && !isDeleted);
  return (
    <Screen
      title={title}
      header={header}
      offlineMessage={t('common.offlineAction')}
      footer={
        <View className="flex-row gap-2">
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
          <Button
            className="flex-1"
            label={submitLabel}
            isLoading={formState.isSubmitting}
            disabledReason={isUploading && t('media.waitForUploads')}
            onPress={formState.submit}
          />
        </View>
      }
    >
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
