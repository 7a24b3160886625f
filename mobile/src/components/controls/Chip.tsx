import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import type { Action } from './Button';
import { Tap } from './Tap';

interface ChipProps extends Action {
  selected?: boolean;
  disabled?: boolean;
  /** A filter is a checkbox, one of a group is a radio, and one that opens a sheet is a button. */
  role?: 'checkbox' | 'radio' | 'button';
  /** Drawn after the label. */
  icon?: IconName;
  /** Fills its touch area, as in a grid. */
  tall?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, selected = false, role = 'checkbox', icon, tall, ...tap } = props;
  const styles = useStyles();
  const tone = selected ? 'onSelected' : 'text';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      haptic
      style={styles.touch}
      {...tap}
    >
      <View style={[styles.chip, tall && styles.tall, selected && styles.selected]}>
        <Text variant="control" tone={tone} align="center">
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  touch: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginVertical: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  tall: { minHeight: size.touch, marginVertical: 0, paddingHorizontal: 0 },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
