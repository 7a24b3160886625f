import type { InboxEntry } from '@samobranka/core/contract/inbox';
import { eventTopics, type EventType, type Topic } from '@samobranka/core/rules/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bone, Card, Icon, Row, Stack, Text, type IconName } from '../../../src/components';
import { makeStyles, useTheme, type Status } from '../../../src/theme';

type Look = [icon: IconName, tone: Status];

const TOPIC_LOOKS: Record<Topic, Look> = {
  bookings: ['calendar', 'good'],
  preorders: ['shopping-bag', 'good'],
  payments: ['credit-card', 'good'],
  posts: ['heart', 'waiting'],
  work: ['calendar', 'waiting'],
  account: ['users', 'neutral'],
};

const EVENT_LOOKS: Partial<Record<EventType, Look>> = {
  booking_declined: ['calendar', 'bad'],
  booking_cancelled: ['calendar', 'bad'],
  booking_change_declined: ['calendar', 'waiting'],
  booking_reminder: ['clock', 'waiting'],
  order_cancelled: ['shopping-bag', 'bad'],
  payment_refunded: ['corner-up-left', 'neutral'],
  review_replied: ['message-circle', 'waiting'],
  staff_booking_cancelled: ['calendar', 'bad'],
  staff_guest_late: ['clock', 'waiting'],
  staff_order_placed: ['shopping-bag', 'waiting'],
  staff_order_cancelled: ['shopping-bag', 'bad'],
  staff_payment_received: ['credit-card', 'good'],
  staff_bill_paid: ['credit-card', 'good'],
  staff_review_left: ['star', 'waiting'],
};

interface EntryCardProps {
  entry: InboxEntry;
  time: string;
  isNew: boolean;
  onPress: () => void;
}

export function EntryCard({ entry, time, isNew, onPress }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [icon, tone] = EVENT_LOOKS[entry.type] ?? TOPIC_LOOKS[eventTopics[entry.type]];
  return (
    <Card onPress={onPress}>
      <Row gap="m" align="flex-start">
        <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} tone={tone} />
        </View>
        <Stack gap="xxs" grow>
          <Row align="flex-start">
            <Text variant={isNew ? 'strong' : 'label'} lines={3} grow>
              {entry.title}
            </Text>
            <Row gap="xs">
              {isNew && <View role="img" aria-label={t('inbox.new')} style={styles.dot} />}
              <Text variant="caption" tone={isNew ? 'accent' : 'quiet'}>
                {time}
              </Text>
            </Row>
          </Row>
          <Text variant="caption">{entry.body}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function EntrySkeleton(): ReactElement {
  return (
    <>
      <Bone width="25%" height={20} />
      {Array.from({ length: 5 }, (_, index) => (
        <Card key={index}>
          <Row gap="m" align="flex-start">
            <Bone round width={40} height={40} />
            <Stack gap="s" grow>
              <Bone width="70%" height={16} />
              <Bone height={12} />
            </Stack>
            <Bone width={36} height={12} />
          </Row>
        </Card>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  disc: { padding: space.s + space.xxs, borderRadius: radius.pill },
  dot: {
    width: space.s,
    height: space.s,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
