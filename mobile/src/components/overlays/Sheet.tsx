import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../theme';
import { UnsavedTextContext } from '../forms/unsaved-text';
import { Stack } from '../layout/Stack';
import { useConfirmLeaving } from '../page/useLeaveGuard';
import { Backdrop, Background, Handle, KeepingBackdrop, SheetTitle } from './sheet-parts';
import { useSheetStack } from './SheetProvider';
import { useSheetLayer } from './useSheetLayer';

export interface SheetProps {
  open: boolean;
  /** Called when the user puts the sheet away. */
  onClose: () => void;
  title: string;
  subtitle?: string | null;
  /** Takes the whole height whatever it holds, for a list that a search field narrows. */
  tall?: boolean;
}

const FULL_HEIGHT = ['100%'];

function OpenSheet(props: PropsWithChildren<SheetProps>): ReactElement {
  const { onClose, title, subtitle, tall, children } = props;
  const { space } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const modal = useRef<BottomSheetModal>(null);
  const close = useEffectEvent(onClose);
  const confirmLeaving = useConfirmLeaving();
  const [unsavedInputs, countUnsavedInputs] = useState(0);
  const unsaved = unsavedInputs > 0;
  const talkBackProps = useSheetStack();

  async function askToClose(): Promise<void> {
    if (!unsaved || (await confirmLeaving())) onClose();
  }

  useBackButton(askToClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);

  return (
    <BottomSheetModal
      ref={modal}
      // The library also reports the end of a closing that the screen itself asked for.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      topInset={top + space.xl}
      maxDynamicContentSize={height - top - space.xl}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={useSheetLayer()}
      enablePanDownToClose={!unsaved}
      backdropComponent={unsaved ? KeepingBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the whole sheet is one element to a screen reader, which hides what is in it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* A sheet is drawn at the app's root, away from its screen's navigation. */}
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <Stack
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={askToClose}
              {...talkBackProps}
              style={{ paddingHorizontal: space.side, paddingBottom: bottom + space.side }}
            >
              <SheetTitle title={title} subtitle={subtitle} onClose={askToClose} />
              <UnsavedTextContext value={countUnsavedInputs}>{children}</UnsavedTextContext>
            </Stack>
          </NavigationRouteContext>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * Its children exist only while it is open. Keep a form's state in one of them: it then starts
 * afresh each time, and typing does not lag behind the library's portal.
 */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement | null {
  return props.open ? <OpenSheet {...props} /> : null;
}
