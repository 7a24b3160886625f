import type { MemberSums } from '@samobranka/core/rules/shares';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Money, Row, Stack, Text } from '../../src/components';

interface MemberRowProps extends MemberSums {
  displayName: string;
  /** Index in `bill.members`, which selects the avatar's colour. */
  memberIndex: number;
  isMe?: boolean;
}

export const MemberRow = memo(function MemberRow(props: MemberRowProps): ReactElement {
  const { displayName, memberIndex, isMe, paid, reserved, share } = props;
  const { t } = useTranslation();
  const name = displayName || t('bills.guest');
  return (
    <Row accessible role="listitem">
      <Avatar name={name} seat={memberIndex} />
      <Row gap="xs" justify="flex-end" grow wrap>
        <Text lines={1} style={styles.name}>
          {isMe ? t('bills.you') : name}
        </Text>
        <Stack gap="xs" align="flex-end">
          {paid > 0 && (
            <Row>
              <Badge tone="good" label={t('bills.paid')} />
              <Money amount={paid} />
            </Row>
          )}
          {reserved > 0 && (
            <Row>
              <Badge tone="waiting" label={t(isMe ? 'bills.youArePaying' : 'bills.paying')} />
              <Money amount={reserved} />
            </Row>
          )}
          {share > 0 && <Money amount={share} />}
          {paid + reserved + share === 0 && <Money amount={0} variant="body" tone="quiet" />}
        </Stack>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
