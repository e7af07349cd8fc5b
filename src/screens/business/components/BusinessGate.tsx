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
  skeleton?: ReactNode;
  /** Replaces the default picture and message of the no-listing state. */
  noListingState?: { illustration: IllustrationName; message: string };
  children: (business: Business) => ReactNode;
}

/** Renders a screen that needs the listing, or its loading, error and no-listing states. */
export function BusinessGate({
  title,
  headerAction,
  skeleton,
  noListingState,
  children,
}: BusinessGateProps) {
  const navigation = useNavigation();
  const businessQuery = useBusiness();
  if (businessQuery.data) return children(businessQuery.data);
  return (
    <Screen title={title} headerAction={headerAction}>
      <ScreenScroll>
        {businessQuery.data === null ? (
          <EmptyState
            illustration={noListingState?.illustration ?? 'store'}
            accent="sparkles"
            title={t('setup.title')}
            message={noListingState?.message ?? t('setup.invitation')}
            action={{
              label: t('setup.start'),
              onPress: () => navigation.navigate('BusinessSetup'),
            }}
          />
        ) : (
          <QueryFallback query={businessQuery} skeleton={skeleton} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
