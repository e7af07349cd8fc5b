import { useNavigation } from '@react-navigation/native';

import { useResources } from '@/api/business';
import type { OwnResource } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { selectTranslation } from '@/components/BilingualField';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { countOpenDays } from './weeklyHours';

export function TeamScreen() {
  const navigation = useNavigation();
  const resourcesQuery = useResources();
  return (
    <Screen title={t('team.title')}>
      <QueryView query={resourcesQuery} skeleton={<ListSkeleton pictureClassName="h-10 w-10" />}>
        {({ items }) => (
          <ScreenScroll className="gap-6 p-4" onRefresh={resourcesQuery.refetch}>
            {(['staff', 'room'] as const).map((kind) => {
              const resources = items.filter((resource) => resource.kind === kind);
              return (
                <Section key={kind} title={t(`team.${kind}.title`)}>
                  <Text color="secondaryText" className="-mt-2">
                    {t(`team.${kind}.description`)}
                  </Text>
                  {resources.length > 0 && (
                    <RowCard>
                      {resources.map((resource) => (
                        <ResourceRow
                          key={resource.id}
                          resource={resource}
                          onPress={() => navigation.navigate('EditResource', { id: resource.id })}
                        />
                      ))}
                    </RowCard>
                  )}
                  <Button
                    variant="outline"
                    size="small"
                    icon="add"
                    label={t(`team.${kind}.add`)}
                    onPress={() => navigation.navigate('AddResource', { kind })}
                  />
                </Section>
              );
            })}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function ResourceRow({ resource, onPress }: { resource: OwnResource; onPress: () => void }) {
  const name = selectTranslation(resource.name);
  if (resource.kind === 'room') return <Row icon="bed-outline" title={name} onPress={onPress} />;
  return (
    <Row
      leading={<Avatar person={{ id: resource.id, name: null, avatar: null }} />}
      title={name}
      subtitle={
        resource.hours
          ? t('team.shiftDays', { count: countOpenDays(resource.hours) })
          : t('team.followsOpeningHours')
      }
      onPress={onPress}
    />
  );
}
