import { useState } from 'react';

import { InputError } from '@/api/errors';
import type { SentCode } from '@/api/generated';
import { useChangeContact, useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { formatIdentifier } from '@/format/text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CodeForm } from '../auth/components/CodeForm';
import { useCodeRequestForm } from '../auth/useCodeRequestForm';

export function ChangeContactScreen({ route, navigation }: ScreenProps<'ChangeContact'>) {
  const method = route.params.method === 'phone' ? 'phone' : 'email';
  const currentIdentifier = useProfile()[method];
  const changeContact = useChangeContact();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const { identifierField, submit, isSubmitting } = useCodeRequestForm({
    method,
    autoFocus: true,
    onSent: (newCode) => {
      // Such a number gets a code only if it has an account, and then it cannot be added to this one.
      if (newCode.isRegionRestricted) throw new InputError('identifier', 'region_restricted');
      setSentCode(newCode);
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
          <CodeForm sentCode={sentCode} onVerify={verifyCode} />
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
        {identifierField}
      </ScreenScroll>
    </Screen>
  );
}
