import type { ReactElement } from 'react';
import { makeStyles, type ColorRole } from '../../theme';
import { CountBadge } from '../display/Badge';
import { Icon, type IconName } from '../display/Icon';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends Omit<TapProps, 'children'> {
  /** An icon's name, or a drawing such as the heart. */
  icon: IconName | ReactElement;
  label: string;
  tone?: ColorRole;
  /** `floating` is a disc over a picture or a map; `muted` is a disc inside a card. */
  variant?: 'floating' | 'muted';
  count?: number;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, tone, variant, count = 0, style, ...tap } = props;
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={[styles.button, variant && styles[variant], style]} {...tap}>
      {typeof icon === 'string' ? <Icon name={icon} size={variant ? 20 : 22} tone={tone} /> : icon}
      <CountBadge count={count} />
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.card, boxShadow: `0 1px 6px ${colors.shadow}` },
  muted: { backgroundColor: colors.muted },
}));
