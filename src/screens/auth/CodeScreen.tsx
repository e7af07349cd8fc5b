import { useSignIn } from '@/api/auth';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { getLanguage, t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CodeForm } from './components/CodeForm';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { identifier } = route.params;
  const signIn = useSignIn();
  return (
    <Screen title={t('auth.codeTitle')} offlineMessage={t('common.offlineAction')}>
      <ScreenScroll>
        <CodeForm
          sentCode={route.params}
          onVerify={(code) =>
            signIn.mutateAsync({ body: { identifier, code, language: getLanguage() } })
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
