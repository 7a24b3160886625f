import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../../theme';
import { Surface } from '../layout/Surface';
import { useToastsBelowHeader } from '../overlays/Toasts';
import { OfflineBanner } from './OfflineBanner';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface PageProps extends PropsWithChildren, Partial<TitleBarProps> {
  /** More of the green header, under the title: a pill switch, a search field, a total. */
  header?: ReactNode;
}

function Header({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { space } = useTheme();
  const { top } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastsBelowHeader(height);
  return (
    <View
      role="banner"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: Math.max(top + space.xs, space.card) }]}
    >
      <Surface kind="deep">{children}</Surface>
    </View>
  );
}

/** The frame of a screen. It holds a `Scroll` or a `PagedList`, then perhaps a `BottomAction`. */
export function Page({ title, header, children, ...titleBar }: PageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Header>
        {title !== undefined && <TitleBar title={title} {...titleBar} />}
        {header}
      </Header>
      <OfflineBanner />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    gap: space.s,
    paddingHorizontal: space.side,
    paddingBottom: space.card,
    backgroundColor: colors.deep,
  },
}));
