import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useOwnServices } from '@/api/business';
import type { OwnService } from '@/api/generated';
import { selectTranslation } from '@/components/BilingualField';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/Illustration';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { IconTile } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatDuration } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import { ALL_SPECIES, type Species, SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';

const KIND_ICONS = { visit: 'paw', stay: 'moon', transport: 'car' } as const;

export function ServicesScreen() {
  const navigation = useNavigation();
  const servicesQuery = useOwnServices();
  return (
    <Screen
      title={t('services.title')}
      footer={
        <Button
          icon="add"
          label={t('services.add')}
          onPress={() => navigation.navigate('AddService')}
        />
      }
    >
      <QueryView query={servicesQuery} skeleton={<ListSkeleton pictureClassName="h-10 w-10" />}>
        {({ items: services }) => (
          <ScreenScroll className="gap-3 p-4" onRefresh={servicesQuery.refetch}>
            {services.length === 0 && (
              <EmptyState
                illustration="clipboard"
                accent="paws"
                title={t('services.emptyTitle')}
                message={t('services.emptyMessage')}
              />
            )}
            {services.map((service) => (
              <ServiceCard
                key={service.id}
                service={service}
                onPress={() => navigation.navigate('EditService', { id: service.id })}
              />
            ))}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function ServiceCard({ service, onPress }: { service: OwnService; onPress: () => void }) {
  const { kind, isActive } = service;
  return (
    <Card className="flex-row gap-3 p-3" onPress={onPress}>
      <IconTile icon={KIND_ICONS[kind]} tone={isActive ? 'success' : 'neutral'} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="cardTitle" className="shrink">
            {selectTranslation(service.title)}
          </Text>
          <Text variant="cardTitle" color={isActive ? 'link' : 'secondaryText'}>
            {formatPrice(service.priceMinor)}
          </Text>
        </View>
        <Text variant="caption" color="secondaryText">
          {joinFacts([
            t(`services.kinds.${kind}`),
            kind === 'stay' ? t('services.perNight') : formatDuration(service.durationMinutes),
          ])}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1">
          <SpeciesSummary species={service.species} />
          {service.isPremiumEligible && <Pill tone="warning" label={t('services.premiumTag')} />}
          {!isActive && <Pill tone="neutral" label={t('services.hiddenTag')} />}
        </View>
      </View>
    </Card>
  );
}

function SpeciesSummary({ species }: { species: Species[] }) {
  if (species.length === ALL_SPECIES.length) return <Pill label={t('services.allSpecies')} />;
  return (
    <View
      role="img"
      aria-label={joinFacts(species.map((name) => t(`common.species.${name}`)))}
      className="me-1 min-h-6 flex-row items-center gap-1"
    >
      {species.map((name) => (
        <Illustration key={name} name={SPECIES_ILLUSTRATIONS[name]} size={20} />
      ))}
    </View>
  );
}
