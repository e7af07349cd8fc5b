import { ActivityIndicator, View } from 'react-native';

import { QueryFallback, type QueryState } from '@/components/QueryView';
import { t } from '@/i18n';
import { useColors } from '@/theme/useColors';

/** Continues the splash screen until `query` has data, and offers Retry if it fails. */
export function LaunchScreen({ query }: { query: QueryState }) {
  const colors = useColors();
  return (
    <View className="flex-1 justify-center bg-header p-4">
      <QueryFallback
        query={query}
        skeleton={
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.onHeader}
          />
        }
      />
    </View>
  );
}
