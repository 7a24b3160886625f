import type { PropsWithChildren, ReactElement } from 'react';
import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { Tap } from './Tap';

interface CheckboxProps extends PropsWithChildren {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** Children replace the visible label and stand outside the box, so they may hold a link. */
export function Checkbox(props: CheckboxProps): ReactElement {
  const { label, value, disabled, onChange, children } = props;
  const styles = useStyles();
  return (
    <Row gap="none">
      <Tap
        role="checkbox"
        aria-checked={value}
        aria-label={label}
        disabled={disabled}
        haptic
        onPress={() => onChange(!value)}
        style={[styles.touch, children ? styles.boxAlone : styles.withLabel]}
      >
        <Icon
          name={value ? 'check-square' : 'square'}
          size={22}
          tone={value ? 'primary' : 'quiet'}
        />
        {!children && <Text grow>{label}</Text>}
      </Tap>
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  touch: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.m },
  boxAlone: { width: size.touch, justifyContent: 'center', marginLeft: -space.m },
  withLabel: { flex: 1, paddingVertical: space.xs },
}));
