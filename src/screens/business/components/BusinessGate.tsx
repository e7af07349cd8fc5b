import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useBusiness } from '@/api/business';
import type { Business } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import type { IllustrationName } from '@/theme/illustrations';

interface BusinessGateProps {
  title: string;
  headerAction?: ReactNode;
  /** What the screen will show once there is a listing. */
  promise?: { illustration: IllustrationName; message: string };
  children: (business: Business) => ReactNode;
}

/** Renders a screen that needs the listing, or its loading, error and no-listing states. */
export function BusinessGate({ title, headerAction, promise, children }: BusinessGateProps) {
  const navigation = useNavigation();
  const businessQuery = useBusiness();
  if (businessQuery.data) return children(businessQuery.data);
  return (
    <Screen title={title} headerAction={headerAction}>
      <ScreenScroll>
        {businessQuery.data === null ? (
          <EmptyState
            illustration={promise?.illustration ?? 'store'}
            accent="sparkles"
            title={t('setup.title')}
            message={promise?.message ?? t('setup.invitation')}
            action={{
              label: t('setup.start'),
              onPress: () => navigation.navigate('BusinessSetup'),
            }}
          />
        ) : (
          <QueryFallback query={businessQuery} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
