import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type ColorRole } from '../../theme';
import { Tap } from '../controls/Tap';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Row, Stack } from './Stack';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Stands where the icon would: an avatar or a picture. */
  leading?: ReactNode;
  /** The current setting, in quiet text at the right. */
  value?: string | null;
  /** Replaces the chevron. It may be a control only when the row itself has no `onPress`. */
  trailing?: ReactNode;
  tone?: ColorRole;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, value, trailing, tone, onPress, disabled } = props;
  const styles = useStyles();
  const titleBlock = (
    <Stack
      gap="none"
      grow={!value || Boolean(subtitle)}
      style={[styles.words, Boolean(value && subtitle) && styles.besideValue]}
    >
      <Text variant="label" tone={tone} lines={3}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" lines={4}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'primary'} /> : leading}
      {value ? (
        // The value moves under the title when both do not fit, as with large text.
        <Row grow wrap gap="m" justify="space-between" style={{ rowGap: 0 }}>
          {titleBlock}
          <Text tone="quiet" lines={1} style={styles.words}>
            {value}
          </Text>
        </Row>
      ) : (
        titleBlock
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" size={18} tone="quiet" />)}
    </>
  );

  return onPress ? (
    <Tap style={styles.row} onPress={onPress} disabled={disabled}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: size.touch },
  words: { paddingVertical: space.xs },
  besideValue: { minWidth: '54%' },
}));
