import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Business, ListingUpdate } from '@/api/generated';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

/** What differs between a form as a step of the guided set-up and as an editor of its own. */
export interface EditorFrame {
  title: string;
  header?: ReactNode;
  submitLabel?: string;
  onPrevious?: () => void;
}

export interface ListingFormProps {
  business: Business;
  frame: EditorFrame;
  onSave: (update: ListingUpdate) => Promise<unknown>;
}

interface EditorScreenProps extends PropsWithChildren {
  frame: EditorFrame;
  submit: () => void;
  isSubmitting?: boolean;
  hasUnsavedChanges?: boolean;
  disabledReason?: string | false;
}

export function EditorScreen({
  frame,
  submit,
  isSubmitting,
  hasUnsavedChanges = false,
  disabledReason,
  children,
}: EditorScreenProps) {
  useDiscardGuard(hasUnsavedChanges);
  return (
    <Screen
      title={frame.title}
      header={frame.header}
      offlineMessage={t('common.offlineAction')}
      footer={
        <View className="flex-row gap-2">
          {frame.onPrevious && (
            <Button variant="outline" label={t('setup.previous')} onPress={frame.onPrevious} />
          )}
          <Button
            className="flex-1"
            label={frame.submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            disabledReason={disabledReason}
            onPress={submit}
          />
        </View>
      }
    >
      <ScreenScroll className="gap-5 p-4">{children}</ScreenScroll>
    </Screen>
  );
}
