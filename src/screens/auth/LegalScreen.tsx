import { useMarket } from '@/api/profile';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

const SECTIONS = {
  terms: ['terms.service', 'terms.payments', 'terms.cancellation', 'terms.content'],
  privacy: ['privacy.collected', 'privacy.shared', 'privacy.retention', 'privacy.contact'],
} as const;

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { document } = route.params;
  const { supportEmail } = useMarket();
  return (
    <Screen title={t(`legal.${document}.title`)}>
      <ScreenScroll className="gap-3 p-4">
        {SECTIONS[document].map((section) => (
          <Card key={section} className="gap-1 p-4">
            <Text role="heading" variant="cardTitle">
              {t(`legal.${section}.heading`)}
            </Text>
            <Text color="secondaryText">{t(`legal.${section}.text`, { supportEmail })}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
