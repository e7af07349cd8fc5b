import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequestCode } from '@/api/auth';
import { useMarket } from '@/api/profile';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useApiForm } from '@/forms/useApiForm';
import { isRightToLeft, t } from '@/i18n';
import { switchLanguage } from '@/stores/settings';

import { buildPhoneNumber, EmailField, PhoneField } from './components/IdentifierField';
import { WelcomeHero } from './components/WelcomeHero';

// Clears the field's hint and the Send code button.
const KEYBOARD_CLEARANCE = 120;

export function WelcomeScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const market = useMarket();
  const requestCode = useRequestCode();
  const [method, setMethod] = useState<'phone' | 'email'>(
    market.isSmsAvailable ? 'phone' : 'email',
  );
  const [callingCode, setCallingCode] = useState(market.callingCode);
  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: { identifier: '' },
    onSubmit: async (values) => {
      const identifier =
        method === 'phone' ? buildPhoneNumber(callingCode, values.identifier) : values.identifier;
      navigation.navigate('Code', await requestCode.mutateAsync({ body: { identifier } }));
    },
  });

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
          <form.Field name="identifier">
            {(field) =>
              method === 'phone' ? (
                <PhoneField
                  callingCode={callingCode}
                  onCallingCodeChange={setCallingCode}
                  onSubmitEditing={submit}
                  {...bindField(field)}
                />
              ) : (
                <EmailField onSubmitEditing={submit} {...bindField(field)} />
              )
            }
          </form.Field>
          <Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submit} />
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
