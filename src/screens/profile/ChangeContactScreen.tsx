import { useState } from 'react';

import { useRequestCode } from '@/api/auth';
import type { SentCode } from '@/api/generated';
import { useChangeContact, useMarket, useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { formatIdentifier } from '@/format/text';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CodeForm } from '../auth/components/CodeForm';
import { buildPhoneNumber, EmailField, PhoneField } from '../auth/components/IdentifierField';

export function ChangeContactScreen({ route, navigation }: ScreenProps<'ChangeContact'>) {
  const method = route.params.method === 'phone' ? 'phone' : 'email';
  const currentIdentifier = useProfile()[method];
  const requestCode = useRequestCode();
  const changeContact = useChangeContact();
  const [callingCode, setCallingCode] = useState(useMarket().callingCode);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: { identifier: '' },
    onSubmit: async (values) => {
      const identifier =
        method === 'phone' ? buildPhoneNumber(callingCode, values.identifier) : values.identifier;
      setSentCode(await requestCode.mutateAsync({ body: { identifier } }));
    },
  });

  if (sentCode) {
    const { identifier } = sentCode;
    const verifyCode = async (code: string) => {
      await changeContact.mutateAsync({ body: { identifier, code } });
      showToast(t(`profile.contact.${method}.saved`));
      navigation.goBack();
    };
    return (
      <Screen title={t('auth.codeTitle')} offlineMessage={t('common.offlineAction')}>
        <ScreenScroll>
          <CodeForm
            {...sentCode}
            onVerify={verifyCode}
            onResend={() => requestCode.mutateAsync({ body: { identifier } })}
          />
          <Button
            variant="text"
            size="small"
            label={t(`profile.contact.${method}.useAnother`)}
            onPress={() => setSentCode(null)}
          />
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen
      title={t(`profile.contact.${method}.${currentIdentifier ? 'change' : 'add'}`)}
      offlineMessage={t('common.offlineAction')}
      footer={<Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submit} />}
    >
      <ScreenScroll>
        {currentIdentifier && (
          <RowCard>
            <Row
              icon={method === 'phone' ? 'call-outline' : 'mail-outline'}
              title={formatIdentifier(currentIdentifier)}
              subtitle={t(`profile.contact.${method}.current`)}
            />
          </RowCard>
        )}
        <Text color="secondaryText">{t(`profile.contact.${method}.explanation`)}</Text>
        <form.Field name="identifier">
          {(field) =>
            method === 'phone' ? (
              <PhoneField
                callingCode={callingCode}
                onCallingCodeChange={setCallingCode}
                onSubmitEditing={submit}
                autoFocus
                {...bindField(field)}
              />
            ) : (
              <EmailField onSubmitEditing={submit} autoFocus {...bindField(field)} />
            )
          }
        </form.Field>
      </ScreenScroll>
    </Screen>
  );
}
