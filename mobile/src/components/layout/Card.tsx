import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, useTheme, type Space } from '../../theme';
import { brand, lightColors } from '../../theme/colors';
import { Tap } from '../controls/Tap';
import { Surface } from './Surface';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'role' | 'aria-label'> {
  /** `deep` is the green of the header, `accent` is amber, `offer` is amber's pale tint. */
  variant?: 'plain' | 'deep' | 'accent' | 'offer';
  gap?: Space;
  padding?: Space;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  gap = 's',
  padding = 'card',
  onPress,
  style,
  children,
  ...access
}: CardProps): ReactElement {
  const { space } = useTheme();
  const styles = useStyles();
  const look = [styles.card, styles[variant], { gap: space[gap], padding: space[padding] }, style];
  const content = <Surface kind={variant === 'deep' ? 'deep' : 'page'}>{children}</Surface>;

  return onPress ? (
    <Tap style={look} onPress={onPress} {...access}>
      {content}
    </Tap>
  ) : (
    <View style={look} role={access['aria-label'] ? 'group' : undefined} {...access}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  // The dark theme's header is too close to its cards to single one out.
  deep: { backgroundColor: brand.green, borderColor: lightColors.deepMuted },
  accent: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  offer: { backgroundColor: colors.waitingTint, borderColor: `${colors.accentFill}80` },
}));
