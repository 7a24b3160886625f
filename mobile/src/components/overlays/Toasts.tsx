import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { haptics } from '../../services/haptics';
import { makeStyles, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../../theme/type';
import { Icon } from '../display/Icon';
import { Surface } from '../layout/Surface';

const ANIMATION = { enter: FadeInUp.duration(200), exit: FadeOut.duration(150) };

const SetHeaderHeightContext = createContext<(height: number) => void>(() => undefined);

/** Tells, by sight and by touch, that something has worked. */
export function showSuccess(message: string): void {
  haptics.success();
  toast.success(message);
}

/** Keeps toasts below a header of `headerHeight` while the calling screen is focused. */
export function useToastsBelowHeader(headerHeight: number): void {
  const setHeaderHeight = use(SetHeaderHeightContext);
  useFocusEffect(
    useCallback(() => {
      setHeaderHeight(headerHeight);
      return () => setHeaderHeight(0);
    }, [headerHeight, setHeaderHeight]),
  );
}

function Toasts({ headerHeight }: { headerHeight: number }): ReactElement {
  const styles = useStyles();
  const { scheme, size, space } = useTheme();
  const { top } = useSafeAreaInsets();
  // A screen without a header may still have a row of buttons under the status bar.
  const controlsBottom = Math.max(headerHeight, top + space.card + size.touch);
  return (
    <Toaster
      theme={scheme}
      offset={controlsBottom + space.s}
      animation={ANIMATION}
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon name="check-circle" tone="good" />,
        error: <Icon name="alert-circle" tone="bad" />,
        info: <Icon name="info" tone="accent" />,
      }}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <SetHeaderHeightContext value={setHeaderHeight}>
      {children}
      {/* Deep green sets a toast apart from the cards that it covers. */}
      <Surface kind="deep">
        <Toasts headerHeight={headerHeight} />
      </Surface>
    </SetHeaderHeightContext>
  );
}

const useStyles = makeStyles(({ colors, radius, type }) => ({
  toast: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  title: { ...type.label, fontWeight: 'normal', color: colors.text },
  description: { ...type.caption, color: colors.quiet },
}));
