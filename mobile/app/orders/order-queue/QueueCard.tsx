import { preorderRoutes, type Preorder } from '@samobranka/core/contract/preorders';
import { staffOrderSteps } from '@samobranka/core/rules/preorders';
import { allows } from '@samobranka/core/rules/steps';
import { MINUTE } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Divider,
  Money,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import { dotted } from '../../../src/i18n/dotted';
import { haptics } from '../../../src/services/haptics';
import { makeStyles } from '../../../src/theme';
import { CancelOrder } from './CancelOrder';

const FORWARD_STEPS = ['accept', 'ready', 'collect'] as const;
const TONES = { paid: 'waiting', accepted: 'neutral', ready: 'good' } as const;

interface StepButtonProps {
  id: string;
  step: (typeof FORWARD_STEPS)[number];
  isNext: boolean;
}

function StepButton({ id, step, isNext }: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const move = useWrite(preorderRoutes[step], { onSuccess: haptics.success });
  return (
    <Button
      variant={isNext ? 'primary' : 'secondary'}
      compact
      grow
      needsNetwork
      label={t(`orders.queue.steps.${step}`)}
      loading={move.isPending}
      onPress={() => move.mutate({ params: { id } })}
    />
  );
}

/** A ready order is never late: it is the guest who has not come. */
function minutesLate({ state, pickupAt }: Preorder, now: Date): number {
  return state === 'ready' ? 0 : Math.floor((now.getTime() - Date.parse(pickupAt)) / MINUTE);
}

export function QueueCard({ order }: { order: Preorder }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const minutes = minutesLate(order, useNow());
  const { id, number, pickupName, note } = order;
  // The queue holds no order in another state.
  const state = order.state as keyof typeof TONES;
  const title = dotted([t('orders.queue.number', { number }), pickupName]);
  const steps = FORWARD_STEPS.filter((step) => allows(staffOrderSteps[step], order.state));

  return (
    <Card aria-label={title} style={[state === 'paid' && styles.fresh, minutes > 0 && styles.late]}>
      <Row gap="m" align="flex-start">
        <Text variant="heading" role="heading" lines={2} grow>
          {title}
        </Text>
        <Text variant="heading" tone={minutes > 0 ? 'bad' : 'text'} tabular>
          {format.time(order.pickupAt, order.venue.utcOffsetMinutes)}
        </Text>
      </Row>
      <Row gap="xs" wrap>
        <Badge tone={TONES[state]} label={t(`orders.queue.state.${state}`)} />
        {minutes > 0 && <Badge tone="bad" label={t('orders.queue.late', { minutes })} />}
        <Money amount={order.total} variant="caption" style={styles.total} />
      </Row>
      <Divider />
      <Stack gap="xs">
        {order.lines.map(({ name, qty }, index) => (
          <Row key={index} align="flex-start" accessible>
            <Text variant="strong" tabular>{`${qty}\u00a0×`}</Text>
            <Text grow>{name}</Text>
          </Row>
        ))}
      </Stack>
      {note ? <Notice icon="message-square" text={note} /> : null}
      <Row wrap>
        {steps.map((step, index) => (
          <StepButton key={step} id={id} step={step} isNext={index === 0} />
        ))}
        <CancelOrder order={order} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fresh: { borderColor: colors.accentFill, boxShadow: `0 0 0 1px ${colors.accentFill}` },
  late: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  total: { marginLeft: 'auto' },
}));
