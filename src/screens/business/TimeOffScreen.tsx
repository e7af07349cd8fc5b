import { useNavigation } from '@react-navigation/native';

import { useTimeOff } from '@/api/business';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { formatTimeOff } from './format';
import { useTimeOffRemoval } from './useTimeOffRemoval';

const SCOPE_ICONS = {
  business: 'storefront-outline',
  staff: 'person-outline',
  room: 'bed-outline',
} as const;

export function TimeOffScreen() {
  const navigation = useNavigation();
  const timeOffQuery = useTimeOff();
  const confirmRemoval = useTimeOffRemoval();
  return (
    <Screen
      title={t('timeOff.title')}
      footer={
        <Button
          icon="add"
          label={t('timeOff.add')}
          onPress={() => navigation.navigate('AddTimeOff')}
        />
      }
    >
      <PagedList
        query={timeOffQuery}
        empty={
          <EmptyState
            illustration="calendar"
            accent="clock"
            title={t('timeOff.emptyTitle')}
            message={t('timeOff.emptyMessage')}
          />
        }
        renderItem={(timeOff) => (
          <Card className="pe-1 ps-3">
            <Row
              icon={SCOPE_ICONS[timeOff.resource?.kind ?? 'business']}
              title={formatTimeOff(timeOff)}
              subtitle={joinFacts([
                timeOff.resource?.name ?? t('timeOff.everyone'),
                timeOff.reason,
              ])}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`${t('timeOff.remove')}: ${formatTimeOff(timeOff)}`}
                  onPress={() => confirmRemoval(timeOff)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
