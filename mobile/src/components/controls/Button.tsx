import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles, useTheme, type ColorRole } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Tap } from './Tap';

const TONES = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'bad',
  plain: 'primary',
} satisfies Record<string, ColorRole>;

export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables it while the server cannot be reached. */
  needsNetwork?: boolean;
  /** The lower button that goes inside a card. */
  compact?: boolean;
  /** Shares a row with its neighbours. In a `Row` that wraps, long labels get a line each. */
  grow?: boolean;
  'aria-label'?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, loading, compact, grow, needsNetwork } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  const tone = TONES[variant];
  return (
    <Tap
      onPress={props.onPress}
      disabled={props.disabled || loading || (needsNetwork && !online)}
      aria-busy={loading}
      aria-label={props['aria-label']}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        loading && styles.loading,
      ]}
    >
      {loading && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={17} tone={tone} />}
      <Text variant={compact ? 'action' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.m },
  grow: { flexGrow: 1, flexShrink: 1 },
  loading: { opacity: 0.8 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.badTint },
  plain: { minHeight: size.touch },
}));
