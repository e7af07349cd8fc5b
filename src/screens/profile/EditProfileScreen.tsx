import { useState } from 'react';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { TextField } from '@/components/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { AvatarField } from './components/AvatarField';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isUploading, setIsUploading] = useState(false);
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { name: profile.name ?? '', avatar: profile.avatar },
    onSubmit: async ({ name, avatar }) => {
      await updateProfile.mutateAsync({ body: { name, avatarId: avatar?.id ?? null } });
      navigation.goBack();
    },
  });
  useDiscardGuard(hasUnsavedChanges || isUploading);

  return (
    <Screen
      title={t('profile.edit')}
      offlineMessage={t('common.offlineAction')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          disabledReason={isUploading && t('media.waitForUploads')}
          onPress={submit}
        />
      }
    >
      <ScreenScroll>
        <form.Field name="avatar">
          {(field) => (
            <AvatarField person={profile} onBusyChange={setIsUploading} {...bindField(field)} />
          )}
        </form.Field>
        <form.Field name="name">
          {(field) => (
            <TextField
              label={t('auth.nameLabel')}
              hint={t('profile.nameHint')}
              autoComplete="name"
              autoCapitalize="words"
              {...bindField(field)}
            />
          )}
        </form.Field>
      </ScreenScroll>
    </Screen>
  );
}
