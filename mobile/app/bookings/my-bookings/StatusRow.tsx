import type { PropsWithChildren, ReactElement } from 'react';
import { Icon, Row, Text, type IconName } from '../../../src/components';
import { makeStyles, type Status } from '../../../src/theme';

interface StatusRowProps extends PropsWithChildren {
  icon: IconName;
  tone: Status;
  label: string;
}

/** A card's first row: its status, with `children` as icon buttons at the right. */
export function StatusRow({ icon, tone, label, children }: StatusRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="action" tone={tone} grow>
        {label}
      </Text>
      <Row gap="none" style={styles.buttons}>
        {children}
      </Row>
    </Row>
  );
}

// The touch areas extend into the card's padding, so that the icons align with its content.
const useStyles = makeStyles(({ space }) => ({
  buttons: { marginVertical: -space.s, marginRight: -space.s },
}));
