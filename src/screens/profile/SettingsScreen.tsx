import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

import { SettingsMenu } from './SettingsMenu';

export function SettingsScreen() {
  return (
    <Screen title={t('profile.settings')}>
      <SettingsMenu />
    </Screen>
  );
}
