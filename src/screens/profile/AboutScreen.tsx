import Constants from 'expo-constants';
import { View } from 'react-native';

import { useMarket } from '@/api/profile';
import { Card, RowCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatIdentifier } from '@/format/text';
import { t } from '@/i18n';
import { composeEmail } from '@/navigation/externalLinks';
import type { ScreenProps } from '@/navigation/routes';

const CREDITS = ['places', 'illustrations', 'typeface', 'icons'] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { supportEmail } = useMarket();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('profile.about.title')}>
      <ScreenScroll>
        <View className="items-center py-2">
          <View className="mb-2 h-28 w-28 flex-row items-center justify-center rounded-full bg-accent-soft">
            <Illustration name="catFace" size={48} />
            <Illustration name="dogFace" size={48} />
          </View>
          <Text variant="title">{t('common.appName')}</Text>
          <Text color="secondaryText">{t('profile.about.version', { version })}</Text>
        </View>
        <RowCard>
          <Row
            icon="help-buoy-outline"
            title={t('profile.about.support')}
            subtitle={formatIdentifier(supportEmail)}
            onPress={() => composeEmail(supportEmail)}
          />
          <Row
            icon="document-text-outline"
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <Row
            icon="shield-checkmark-outline"
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        </RowCard>
        <Section title={t('profile.about.creditsTitle')}>
          <Card>
            {CREDITS.map((credit) => (
              <Text key={credit} color="secondaryText">
                {t(`profile.about.credits.${credit}`)}
              </Text>
            ))}
          </Card>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
