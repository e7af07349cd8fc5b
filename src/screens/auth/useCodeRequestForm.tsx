import { useRef, useState } from 'react';

import { useRequestCode } from '@/api/auth';
import { getErrorBody } from '@/api/errors';
import type { SentCode } from '@/api/generated';
import { useMarket } from '@/api/profile';
import { useApiForm } from '@/forms/useApiForm';

import { buildPhoneNumber, EmailField, PhoneField } from './components/IdentifierField';

export type ContactMethod = 'phone' | 'email';

interface CodeRequestFormOptions {
  method: ContactMethod;
  autoFocus?: boolean;
  /** An error that it throws is shown like an error of the request. */
  onSent: (sentCode: SentCode) => void | Promise<void>;
}

/** The form that requests a one-time code. The caller renders `identifierField` and a button. */
export function useCodeRequestForm({ method, autoFocus, onSent }: CodeRequestFormOptions) {
  const requestCode = useRequestCode();
  const [callingCode, setCallingCode] = useState(useMarket().callingCode);
  const sentCodes = useRef(new Map<string, SentCode>());

  /** Within the resend delay the previous code is still valid, so it is returned instead. */
  async function requestOrReuseCode(identifier: string): Promise<SentCode> {
    try {
      const sentCode = await requestCode.mutateAsync({ body: { identifier } });
      sentCodes.current.set(identifier, sentCode);
      return sentCode;
    } catch (error) {
      const { code, details } = getErrorBody(error);
      const previousCode = sentCodes.current.get(identifier);
      if (code !== 'resend_too_soon' || !previousCode) throw error;
      return { ...previousCode, resendAfterSeconds: Number(details?.seconds) };
    }
  }

  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: { identifier: '' },
    onSubmit: async (values) => {
      const identifier =
        method === 'phone' ? buildPhoneNumber(callingCode, values.identifier) : values.identifier;
      await onSent(await requestOrReuseCode(identifier));
    },
  });

  const identifierField = (
    <form.Field name="identifier">
      {(field) => {
        const inputProps = { ...bindField(field), autoFocus, onSubmitEditing: submit };
        return method === 'phone' ? (
          <PhoneField
            callingCode={callingCode}
            onCallingCodeChange={setCallingCode}
            {...inputProps}
          />
        ) : (
          <EmailField {...inputProps} />
        );
      }}
    </form.Field>
  );
  return { identifierField, submit, isSubmitting };
}
