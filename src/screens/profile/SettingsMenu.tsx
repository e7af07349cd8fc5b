import { useNavigation } from '@react-navigation/native';

import { useSignOut } from '@/api/auth';
import { isCommunityMember, useMarket, useProfile, useUpdateProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { askConfirmation } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { showErrorToast } from '@/components/Toast';
import { formatIdentifier } from '@/format/text';
import { getLanguage, type Language, t } from '@/i18n';
import { setTheme, switchLanguage, useSettings } from '@/stores/settings';

import { PreferencesCard } from './components/PreferencesCard';

export function SettingsMenu() {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const { isSmsAvailable } = useMarket();
  const theme = useSettings((state) => state.theme);
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();

  // The server needs the language for notifications, and the switch reloads the app.
  function changeLanguage(language: Language) {
    if (language === getLanguage()) return;
    updateProfile.mutate(
      { body: { language } },
      { onSuccess: () => void switchLanguage(language), onError: showErrorToast },
    );
  }

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
    });
    if (isConfirmed) signOut.mutate({});
  }

  return (
    <ScreenScroll>
      <Section title={t('profile.account')}>
        <RowCard>
          <Row
            icon="person-outline"
            title={t('profile.nameAndPhoto')}
            subtitle={profile.name}
            onPress={() => navigate('EditProfile')}
          />
          {(isSmsAvailable || profile.phone) && (
            <Row
              icon="call-outline"
              title={t('auth.phoneLabel')}
              subtitle={profile.phone ? formatIdentifier(profile.phone) : t('profile.addPhone')}
              onPress={
                isSmsAvailable ? () => navigate('ChangeContact', { method: 'phone' }) : undefined
              }
            />
          )}
          <Row
            icon="mail-outline"
            title={t('auth.emailLabel')}
            subtitle={profile.email ? formatIdentifier(profile.email) : t('profile.addEmail')}
            onPress={() => navigate('ChangeContact', { method: 'email' })}
          />
        </RowCard>
      </Section>
      <Section title={t('profile.preferences')}>
        <PreferencesCard
          language={getLanguage()}
          theme={theme}
          onLanguageChange={changeLanguage}
          onThemeChange={setTheme}
        />
      </Section>
      <RowCard>
        {isCommunityMember(profile.role) && (
          <Row
            icon="ban-outline"
            tone="neutral"
            title={t('reports.blockedUsers')}
            onPress={() => navigate('BlockedUsers')}
          />
        )}
        <Row
          icon="information-circle-outline"
          tone="neutral"
          title={t('profile.about.title')}
          subtitle={t('profile.about.summary')}
          onPress={() => navigate('About')}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('profile.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowCard>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('profile.signOut')}
        isLoading={signOut.isPending}
        onPress={confirmSignOut}
      />
    </ScreenScroll>
  );
}
