import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { NotificationPermission } from '@/adapters/localNotifications';
import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/Button';
import { explainRefusedPermission } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { t } from '@/i18n';

/** Offers to turn notifications on, and disappears once they are. */
export function PermissionNotice() {
  const { localNotifications } = getAdapters();
  const [permission, setPermission] = useState<NotificationPermission>('granted');

  useEffect(() => {
    const refreshPermission = () => void localNotifications.getPermission().then(setPermission);
    refreshPermission();
    // The user may return from the phone's settings.
    return focusManager.subscribe(refreshPermission);
  }, [localNotifications]);

  const requestPermission = async () => {
    const answer = await localNotifications.requestPermission();
    setPermission(answer);
    if (answer === 'denied') {
      await explainRefusedPermission(
        t('notifications.permission.refusedTitle'),
        t('notifications.permission.refusedMessage'),
      );
    }
  };

  if (permission === 'granted') return null;
  return (
    <View className="px-4 pt-4">
      <Notice
        tone="info"
        icon="notifications-off-outline"
        message={t('notifications.permission.message')}
        action={
          <Button
            size="small"
            variant="text"
            label={t('notifications.permission.action')}
            onPress={requestPermission}
          />
        }
      />
    </View>
  );
}
