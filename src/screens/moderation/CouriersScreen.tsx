import { useState } from 'react';

import { Button } from '@/components/Button';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { CourierDirectory } from './components/CourierDirectory';
import { CourierInvitationSheet } from './components/CourierInvitationSheet';

export function CouriersScreen({ navigation }: ScreenProps<'Couriers'>) {
  const [isInvitationOpen, setIsInvitationOpen] = useState(false);
  return (
    <CourierDirectory
      title={t('moderation.couriers.title')}
      onSelect={({ id }) => navigation.navigate('ModerationAccount', { id })}
      footer={
        <Button
          label={t('moderation.couriers.invite')}
          icon="person-add-outline"
          onPress={() => setIsInvitationOpen(true)}
        />
      }
    >
      {isInvitationOpen && <CourierInvitationSheet onClose={() => setIsInvitationOpen(false)} />}
    </CourierDirectory>
  );
}
