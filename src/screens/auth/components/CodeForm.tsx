import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useRequestCode } from '@/api/auth';
import { getErrorMessage } from '@/api/errors';
import type { SentCode } from '@/api/generated';
import { Button } from '@/components/Button';
import { getInputClasses } from '@/components/Field';
import { Illustration } from '@/components/Illustration';
import { Input } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { convertToLatinDigits } from '@/format/numbers';
import { formatIdentifier } from '@/format/text';
import { t } from '@/i18n';

const CODE_LENGTH = 6;

interface CodeFormProps {
  sentCode: SentCode;
  onVerify: (code: string) => Promise<unknown>;
}

function useCountdown(seconds: number) {
  const [endTime, setEndTime] = useState(() => Date.now() + seconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(seconds);
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, [endTime]);
  function restart(newSeconds: number) {
    setEndTime(Date.now() + newSeconds * 1000);
    setRemainingSeconds(newSeconds);
  }
  return { remainingSeconds, restart };
}

/** Six boxes over one hidden input, so that paste and autofill work. The last digit submits. */
export function CodeForm({ sentCode, onVerify }: CodeFormProps) {
  const { identifier, resendAfterSeconds, isRegionRestricted } = sentCode;
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const countdown = useCountdown(resendAfterSeconds);
  const showError = (cause: unknown) => setError(getErrorMessage(cause));

  function verifyCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) return setError(t('auth.incompleteCode'));
    setIsVerifying(true);
    void onVerify(enteredCode)
      .catch(showError)
      .finally(() => setIsVerifying(false));
  }

  function changeCode(text: string) {
    const digits = convertToLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || isVerifying) return;
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  function resendCode() {
    setCode('');
    setError(null);
    requestCode.mutate(
      { body: { identifier } },
      { onSuccess: (newCode) => countdown.restart(newCode.resendAfterSeconds), onError: showError },
    );
  }

  return (
    <View className="gap-4">
      <View className="items-center gap-1">
        <Illustration name="envelope" size={72} />
        <Text color="secondaryText" align="center">
          {t(isRegionRestricted ? 'auth.restrictedRegion.codeSentTo' : 'auth.codeSentTo')}
        </Text>
        <Text variant="cardTitle" align="center" className="self-stretch">
          {formatIdentifier(identifier)}
        </Text>
      </View>
      <View className="flex-row gap-2 is-rtl:flex-row-reverse">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            className={`flex-1 justify-center ${getInputClasses(Boolean(error), index === code.length)}`}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
        <Input
          label={t('auth.codeLabel')}
          value={code}
          onChangeText={changeCode}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          isLeftToRight
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 opacity-[0.02]"
          style={{ color: 'transparent' }}
        />
      </View>
      {error && <Notice tone="danger" message={error} />}
      <Button label={t('auth.verify')} isLoading={isVerifying} onPress={() => verifyCode(code)} />
      {countdown.remainingSeconds > 0 ? (
        <Text color="secondaryText" align="center" className="py-3">
          {t('auth.resendIn', { seconds: countdown.remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          size="small"
          label={t('auth.resend')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}
