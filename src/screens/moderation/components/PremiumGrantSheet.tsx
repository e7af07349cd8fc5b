import { View } from 'react-native';

import { InputError } from '@/api/errors';
import { useGrantPremium } from '@/api/moderation';
import { Button } from '@/components/Button';
import { Sheet, useSheetDiscardGuard } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { parseNumber } from '@/format/numbers';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

const NUMBER_FIELDS = ['discountPercent', 'dayCount'] as const;

interface PremiumGrantSheetProps {
  userId: string;
  onClose: () => void;
}

export function PremiumGrantSheet(props: PremiumGrantSheetProps) {
  return (
    <Sheet title={t('moderation.premium.title')} onClose={props.onClose}>
      <Text color="secondaryText">{t('moderation.premium.message')}</Text>
      <PremiumGrantForm {...props} />
    </Sheet>
  );
}

function parseRequiredNumber(text: string, field: string): number {
  const value = parseNumber(text, field);
  if (value === null) throw new InputError(field, 'required');
  return value;
}

function PremiumGrantForm({ userId, onClose }: PremiumGrantSheetProps) {
  const { mutateAsync } = useGrantPremium();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { discountPercent: '10', dayCount: '30', reason: '' },
    onSubmit: async (values) => {
      const body = {
        discountPercent: parseRequiredNumber(values.discountPercent, 'discountPercent'),
        dayCount: parseRequiredNumber(values.dayCount, 'dayCount'),
        reason: values.reason,
      };
      await mutateAsync({ path: { id: userId }, body });
      showToast(t('moderation.actions.grant_premium'));
      onClose();
    },
  });
  useSheetDiscardGuard(hasUnsavedChanges);
  return (
    <>
      <View className="flex-row gap-3">
        {NUMBER_FIELDS.map((name) => (
          <View key={name} className="flex-1">
            <form.Field name={name}>
              {(field) => (
                <TextField
                  label={t(`moderation.premium.${name}`)}
                  keyboardType="number-pad"
                  {...bindField(field)}
                />
              )}
            </form.Field>
          </View>
        ))}
      </View>
      <form.Field name="reason">
        {(field) => <TextField label={t('moderation.reason')} {...bindField(field)} />}
      </form.Field>
      <Button label={t('moderation.premium.submit')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
