import { useRequestCode, useSignIn } from '@/api/auth';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { getLanguage, t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CodeForm } from './components/CodeForm';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { identifier, resendAfterSeconds } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  return (
    <Screen title={t('auth.codeTitle')} offlineMessage={t('common.offlineAction')}>
      <ScreenScroll>
        <CodeForm
          identifier={identifier}
          resendAfterSeconds={resendAfterSeconds}
          onVerify={(code) =>
            signIn.mutateAsync({ body: { identifier, code, language: getLanguage() } })
          }
          onResend={() => requestCode.mutateAsync({ body: { identifier } })}
        />
      </ScreenScroll>
    </Screen>
  );
}
