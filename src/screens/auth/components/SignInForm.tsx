import type { SentCode } from '@/api/generated';
import { Button } from '@/components/Button';
import { t } from '@/i18n';

import { type ContactMethod, useCodeRequestForm } from '../useCodeRequestForm';

interface SignInFormProps {
  method: ContactMethod;
  onSent: (sentCode: SentCode) => void;
}

export function SignInForm(props: SignInFormProps) {
  const { identifierField, submit, isSubmitting } = useCodeRequestForm(props);
  return (
    <>
      {identifierField}
      <Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
