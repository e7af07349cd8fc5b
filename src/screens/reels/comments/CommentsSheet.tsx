import { BottomSheetModal } from '@gorhom/bottom-sheet';
import type { SharedValue } from 'react-native-reanimated';

import type { Reel } from '@/api/generated';
import { useSheetProps } from '@/components/Sheet';

import { CommentsPanel } from './CommentsPanel';

const SNAP_POINTS = ['64%'];

interface CommentsSheetProps {
  reel: Reel;
  /** Receives the y coordinate of the sheet in the window. */
  sheetTop: SharedValue<number>;
  onClose: () => void;
}

/** It has no backdrop, so the reel above it keeps playing and Book stays within reach. */
export function CommentsSheet({ reel, sheetTop, onClose }: CommentsSheetProps) {
  const sheetProps = useSheetProps(onClose);
  return (
    <BottomSheetModal
      {...sheetProps}
      backdropComponent={undefined}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enableBlurKeyboardOnGesture
      animatedPosition={sheetTop}
    >
      <CommentsPanel reel={reel} onClose={() => sheetProps.ref.current?.dismiss()} />
    </BottomSheetModal>
  );
}
