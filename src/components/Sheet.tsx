import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ComponentProps,
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '@/adapters/registry';
import { t } from '@/i18n';

import { confirmDiscard } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCloseOnBlur } from './useCloseOnBlur';

/** Presents a BottomSheetModal while mounted, and returns the props that every sheet shares. */
export function useSheetProps(onClose: () => void) {
  const ref = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    // The sheet avoids the keyboard only for its own inputs.
    Keyboard.dismiss();
    ref.current?.present();
    return getAdapters().backButton.intercept(() => ref.current?.dismiss());
  }, []);
  useCloseOnBlur(onClose);
  return {
    ref,
    // An unmounted sheet still animates out, by which time `onClose` could close its successor.
    onDismiss: () => ref.current && onClose(),
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    stackBehavior: 'push',
    keyboardBlurBehavior: 'restore',
    topInset: insets.top + 16,
    backdropComponent: Backdrop,
    backgroundComponent: Background,
    handleComponent: Handle,
  } as const;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

function Background() {
  return <View className="absolute inset-0 rounded-t-3xl bg-surface" />;
}

function Handle() {
  return <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />;
}

const UnsavedChangesContext = createContext<(hasUnsavedChanges: boolean) => void>(() => {});

/** Makes the enclosing `Sheet` ask before the user closes it with unsaved changes. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(UnsavedChangesContext);
  useEffect(
    () => setHasUnsavedChanges(hasUnsavedChanges),
    [setHasUnsavedChanges, hasUnsavedChanges],
  );
}

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while mounted. Its children render in a portal, so keep the state
 * of a text input in a child component; state in the caller reaches the input one render late.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const sheetProps = useSheetProps(onClose);
  const { ref } = sheetProps;
  const insets = useSafeAreaInsets();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  const requestClose = useCallback(async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) ref.current?.dismiss();
  }, [hasUnsavedChanges, ref]);
  useEffect(() => {
    if (hasUnsavedChanges) return getAdapters().backButton.intercept(requestClose);
  }, [hasUnsavedChanges, requestClose]);
  // A `pressBehavior` of 0 snaps to the open position; with "none" the library skips `onPress`.
  const GuardedBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <Backdrop {...props} pressBehavior={0} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      {...sheetProps}
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={hasUnsavedChanges ? GuardedBackdrop : Backdrop}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          accessibilityViewIsModal
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="-mb-2 flex-row items-center">
            <Text role="heading" variant="header" className="flex-1 py-2">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={requestClose}
              className="-me-2"
            />
          </View>
          <UnsavedChangesContext value={setHasUnsavedChanges}>{children}</UnsavedChangesContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
