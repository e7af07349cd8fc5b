import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SentCode } from '@/api/generated';
import { useMarket } from '@/api/profile';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { isRightToLeft, t } from '@/i18n';
import { switchLanguage } from '@/stores/settings';

import { SignInForm } from './components/SignInForm';
import { WelcomeHero } from './components/WelcomeHero';
import type { ContactMethod } from './useCodeRequestForm';

// Clears the field's hint and the Send code button.
const KEYBOARD_CLEARANCE = 120;

function askToUseEmail(): Promise<boolean> {
  return askConfirmation({
    title: t('auth.restrictedRegion.title'),
    message: t('auth.restrictedRegion.message'),
    confirmLabel: t('auth.restrictedRegion.useEmail'),
    cancelLabel: t('auth.restrictedRegion.enterCode'),
  });
}

export function WelcomeScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const market = useMarket();
  const [method, setMethod] = useState<ContactMethod>(market.isSmsAvailable ? 'phone' : 'email');

  async function openCodeScreen(sentCode: SentCode) {
    if (sentCode.isRegionRestricted && (await askToUseEmail())) setMethod('email');
    else navigation.navigate('Code', sentCode);
  }

  return (
    <View className="flex-1 bg-header" style={{ paddingTop: insets.top + 12 }}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <WelcomeHero onSwitchLanguage={() => void switchLanguage(isRightToLeft() ? 'en' : 'ar')} />
        <View
          className="grow gap-4 rounded-t-3xl bg-screen px-4 pt-6"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          {market.isSmsAvailable && (
            <SegmentedControl
              value={method}
              onChange={setMethod}
              options={[
                { value: 'phone', label: t('auth.phone') },
                { value: 'email', label: t('auth.email') },
              ]}
            />
          )}
          <SignInForm
            key={method}
            method={method}
            onSent={(sentCode) => void openCodeScreen(sentCode)}
          />
          <View>
            <Text variant="caption" color="secondaryText" align="center">
              {t('auth.consent')}
            </Text>
            <View className="-mt-1 flex-row justify-center gap-6">
              {(['terms', 'privacy'] as const).map((document) => (
                <Button
                  key={document}
                  variant="text"
                  size="small"
                  label={t(`legal.${document}.title`)}
                  onPress={() => navigation.navigate('Legal', { document })}
                />
              ))}
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
