import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConversation } from '@/api/conversations';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { Composer } from './components/Composer';
import { PinnedBooking } from './components/PinnedBooking';
import { RestrictionNotice } from './components/RestrictionNotice';
import { Thread } from './components/Thread';
import { ThreadHeader } from './components/ThreadHeader';
import { ThreadSkeleton } from './components/ThreadSkeleton';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { id } = route.params;
  const conversationQuery = useConversation(id);
  const detail = conversationQuery.data;
  if (!detail) {
    return (
      <PendingScreen
        title={t('chat.title')}
        query={conversationQuery}
        skeleton={<ThreadSkeleton />}
      />
    );
  }
  return (
    <Screen
      header={<ThreadHeader detail={detail} />}
      offlineMessage={t('chat.offline')}
      footer={
        detail.restriction ? (
          <RestrictionNotice detail={detail} />
        ) : (
          <Composer conversationId={id} />
        )
      }
    >
      {detail.currentBooking && <PinnedBooking booking={detail.currentBooking} />}
      <Thread conversationId={id} peerId={detail.peerId} />
      <KeyboardSpacer />
    </Screen>
  );
}

/** Shortens the thread by the distance that the keyboard lifts the footer. */
function KeyboardSpacer() {
  const { bottom } = useSafeAreaInsets();
  // `height` is negative while the keyboard is open.
  const { height, progress } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -height.value - bottom * progress.value),
  }));
  return <Animated.View testID="keyboard-spacer" style={style} />;
}
