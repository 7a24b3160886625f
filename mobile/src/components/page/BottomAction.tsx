import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles, useTheme } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';
import { useTabBarHeight } from './useTabBarHeight';

/** The fixed foot of a page. It rises with the keyboard. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const atScreenEdge = [styles.panel, { paddingBottom: bottom + space.m }];
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottom }}>
      <View style={[styles.bar, tabBarHeight === undefined && atScreenEdge]}>{children}</View>
    </KeyboardStickyView>
  );
}

interface MainActionProps extends ButtonProps {
  /** Why it cannot be pressed now. Giving a reason disables the button. */
  blockedBy?: string | null | false;
  /** A quiet line above the button while nothing blocks it. */
  note?: string | null;
}

/** A main button with the reason why it is disabled. It needs the network unless told otherwise. */
export function MainAction(props: MainActionProps): ReactElement {
  const { blockedBy, note, needsNetwork = true, disabled, ...button } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const reason = needsNetwork && !online ? t('common.offline.action') : blockedBy;
  const line = reason || note;
  return (
    <Stack gap="s">
      {line ? (
        <Text variant="caption" align="center" aria-live="polite">
          {line}
        </Text>
      ) : null}
      <Button {...button} disabled={disabled || Boolean(reason)} />
    </Stack>
  );
}

/** The screen's one main action, fixed at the bottom. Children are lesser actions under it. */
export function BottomAction({
  children,
  ...action
}: PropsWithChildren<MainActionProps>): ReactElement {
  return (
    <BottomBar>
      <MainAction {...action} />
      {children}
    </BottomBar>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.side,
    backgroundColor: colors.page,
  },
  panel: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
}));
