import { useState } from 'react';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { TextField } from '@/components/TextField';
import { FormScreen } from '@/forms/FormScreen';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { AvatarField } from './components/AvatarField';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isUploading, setIsUploading] = useState(false);
  const { form, bindField, ...formState } = useApiForm({
    defaultValues: { name: profile.name ?? '', avatar: profile.avatar },
    onSubmit: async ({ name, avatar }) => {
      await updateProfile.mutateAsync({ body: { name, avatarId: avatar?.id ?? null } });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('profile.edit')} formState={formState} isUploading={isUploading}>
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
    </FormScreen>
  );
}
