import { useInviteCourier } from '@/api/moderation';
import { Button } from '@/components/Button';
import { Sheet, useSheetDiscardGuard } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

export function CourierInvitationSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title={t('moderation.couriers.invite')} onClose={onClose}>
      <Text color="secondaryText">{t('moderation.couriers.inviteMessage')}</Text>
      <InvitationForm onClose={onClose} />
    </Sheet>
  );
}

function InvitationForm({ onClose }: { onClose: () => void }) {
  const { mutateAsync } = useInviteCourier();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { identifier: '', reason: '' },
    onSubmit: async (body) => {
      const { isDelivered } = await mutateAsync({ body });
      if (isDelivered) showToast(t('moderation.actions.invite_courier'));
      else showToast(t('moderation.couriers.notDelivered'), 'error');
      onClose();
    },
  });
  useSheetDiscardGuard(hasUnsavedChanges);
  return (
    <>
      <form.Field name="identifier">
        {(field) => (
          <TextField
            label={t('moderation.couriers.identifier')}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
            isLeftToRight
            {...bindField(field)}
          />
        )}
      </form.Field>
      <form.Field name="reason">
        {(field) => (
          <TextField
            label={t('moderation.reason')}
            placeholder={t('moderation.couriers.reasonExample')}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Button label={t('moderation.couriers.send')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
