import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { t } from '@/i18n';

import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    getAdapters().crashReporter.report(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-header p-4">
        <EmptyState
          illustration="cat"
          accent="plug"
          title={t('common.crashed')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
