import type { PropsWithChildren } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';

import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  /** The result of `useApiForm`. */
  formState: { submit: () => void; isSubmitting: boolean; hasUnsavedChanges: boolean };
  submitLabel?: string;
  /** Disables the submit button, and counts as an unsaved change. */
  isUploading?: boolean;
  /** Lets the screen close without asking about unsaved changes. */
  isDeleted?: boolean;
}

/** A screen that edits one record: its fields, a pinned submit button and the discard guard. */
export function FormScreen({
  title,
  formState,
  submitLabel = t('common.save'),
  isUploading = false,
  isDeleted = false,
  children,
}: FormScreenProps) {
  useDiscardGuard((formState.hasUnsavedChanges || isUploading) && !isDeleted);
  return (
    <Screen
      title={title}
      offlineMessage={t('common.offlineAction')}
      footer={
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting}
          disabledReason={isUploading && t('media.waitForUploads')}
          onPress={formState.submit}
        />
      }
    >
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
