import { useSignOut } from '@/api/auth';
import { useProfile, useUpdateProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

const ROLE_ILLUSTRATIONS = { owner: 'cat', provider: 'stethoscope' } as const;

export function SignUpScreen() {
  // An invited courier or moderator already has a role.
  const hasRole = useProfile().role !== null;
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: { name: '', role: 'owner' as keyof typeof ROLE_ILLUSTRATIONS },
    onSubmit: ({ name, role }) =>
      updateProfile.mutateAsync({ body: hasRole ? { name } : { name, role } }),
  });

  return (
    <Screen
      offlineMessage={t('common.offlineAction')}
      header={
        <Text role="heading" variant="title" color="onHeader" className="py-2">
          {t('auth.signUpTitle')}
        </Text>
      }
      footer={<Button label={t('common.continue')} isLoading={isSubmitting} onPress={submit} />}
    >
      <ScreenScroll className="gap-6 px-4 py-6">
        <form.Field name="name">
          {(field) => (
            <TextField label={t('auth.nameLabel')} autoComplete="name" {...bindField(field)} />
          )}
        </form.Field>
        {!hasRole && (
          <form.Field name="role">
            {(field) => (
              <Field label={t('auth.roleLabel')} hint={t('auth.roleHint')}>
                {(['owner', 'provider'] as const).map((role) => (
                  <ChoiceCard
                    key={role}
                    title={t(`auth.roles.${role}.title`)}
                    description={t(`auth.roles.${role}.description`)}
                    illustration={ROLE_ILLUSTRATIONS[role]}
                    isSelected={field.state.value === role}
                    onPress={() => field.handleChange(role)}
                  />
                ))}
              </Field>
            )}
          </form.Field>
        )}
        <Button
          variant="text"
          size="small"
          label={t('auth.useAnotherAccount')}
          onPress={() => signOut.mutate({})}
        />
      </ScreenScroll>
    </Screen>
  );
}
