import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/useIsOnline';
import { t } from '@/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  /** Large on a tab; centred beside Back on a pushed screen. */
  title?: string;
  headerAction?: ReactNode;
  /** Content of the band, below the title row if there is one. */
  header?: ReactNode;
  /** The pinned main button. It stays above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
}

/** The frame of a screen: the band, the sheet that overlaps it, the offline banner and the insets. */
export function Screen({
  title,
  headerAction,
  header,
  footer,
  offlineMessage,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View className="flex-1 bg-header">
      <View className="gap-3 px-4 pb-4" style={{ paddingTop: insets.top + 12 }}>
        {title !== undefined && <TitleRow title={title} isTab={isTab} action={headerAction} />}
        {header}
      </View>
      <View
        className="flex-1 overflow-hidden rounded-t-3xl bg-screen"
        style={{ paddingBottom: isTab || footer ? 0 : insets.bottom }}
      >
        <OfflineBanner message={offlineMessage} />
        {children}
        {footer ? <Footer bottomInset={isTab ? 0 : insets.bottom}>{footer}</Footer> : null}
      </View>
    </View>
  );
}

export function BackButton({ variant = 'header' }: { variant?: 'header' | 'surface' | 'overlay' }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      variant={variant}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

function TitleRow({ title, isTab, action }: { title: string; isTab: boolean; action?: ReactNode }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {!isTab && <BackButton />}
      <Text
        role="heading"
        variant={isTab ? 'title' : 'header'}
        align={isTab ? 'start' : 'center'}
        color="onHeader"
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end gap-2">{action}</View>
    </View>
  );
}

export function OfflineBanner({ message }: { message?: string }) {
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 rounded-t-3xl bg-warning-fill px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" className="shrink">
        {message ?? t('common.offline')}
      </Text>
    </View>
  );
}

export function Footer({ bottomInset, children }: PropsWithChildren<{ bottomInset: number }>) {
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className="gap-2 border-t border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: bottomInset + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
