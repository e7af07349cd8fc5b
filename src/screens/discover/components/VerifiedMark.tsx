import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { t } from '@/i18n';

export function VerifiedMark({ size }: { size: number }) {
  return (
    <View accessible role="img" aria-label={t('discover.verified')}>
      <Icon name="checkmark-circle" color="link" size={size} />
    </View>
  );
}
