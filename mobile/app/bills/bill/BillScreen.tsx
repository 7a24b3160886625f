import type { Bill } from '@samobranka/core/contract/bills';
import { awaitsMoney, formatBillCode } from '@samobranka/core/rules/bills';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Loaded, Page, PillSwitch, Row, Text } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import type { ScreenProps } from '../../navigation/params';
import { BillProgress } from '../BillProgress';
import { InvitationSheet } from '../InvitationSheet';
import { BillSkeleton, BillProgressSkeleton } from '../skeletons';
import { tableTitle } from '../wording';
import { ByDishes } from './ByDishes';
import { Evenly } from './Evenly';
import { Finished } from './Finished';
import { useBill, useSeat } from './useBill';
import { WholeBill } from './WholeBill';

const WAYS_TO_PAY = { dishes: ByDishes, evenly: Evenly, all: WholeBill };
type WayToPay = keyof typeof WAYS_TO_PAY;

/** Truncates a long `venueName`, never `code`. */
function VenueAndCode({ venueName, code }: { venueName: string; code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Text variant="caption" lines={1}>
        {venueName}
      </Text>
      <View>
        <Text variant="caption">· {t('bills.code', { code: formatBillCode(code) })}</Text>
      </View>
    </Row>
  );
}

interface WaySwitchProps {
  value: WayToPay;
  onChange: (way: WayToPay) => void;
}

const WaySwitch = memo(function WaySwitch(props: WaySwitchProps): ReactElement {
  const { t } = useTranslation();
  const options = (Object.keys(WAYS_TO_PAY) as WayToPay[]).map((value) => ({
    value,
    label: t(`bills.ways.${value}`),
  }));
  return <PillSwitch options={options} {...props} />;
});

interface BillBodyProps {
  bill: Bill;
  userId: string;
  way: WayToPay;
  onRefresh: () => Promise<unknown>;
}

/** Owns the pending claims, so that an optimistic update does not re-render the header. */
function BillBody({ bill, userId, way, onRefresh }: BillBodyProps): ReactElement {
  const seat = useSeat(bill, userId);
  const Body = awaitsMoney(bill.state) ? WAYS_TO_PAY[way] : Finished;
  return <Body seat={seat} onRefresh={onRefresh} />;
}

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactElement {
  const { t } = useTranslation();
  const query = useBill(route.params.billId);
  const bill = query.data;
  const userId = useMe().data?.id;
  const [way, setWay] = useState<WayToPay>('dishes');
  const [inviting, setInviting] = useState(false);

  if (!bill || !userId) {
    return (
      <Page title={t('bills.title')} header={query.isLoading && <BillProgressSkeleton />}>
        <Loaded query={query} skeleton={<BillSkeleton />}>
          {() => null}
        </Loaded>
      </Page>
    );
  }

  const isUnpaid = awaitsMoney(bill.state);
  const code = isUnpaid && bill.code;

  return (
    <Page
      title={tableTitle(t, bill.table)}
      subtitle={code ? <VenueAndCode venueName={bill.venue.name} code={code} /> : bill.venue.name}
      actions={
        code ? (
          <IconButton
            icon="user-plus"
            label={t('bills.invitation.show')}
            onPress={() => setInviting(true)}
          />
        ) : null
      }
      header={
        <>
          <BillProgress bill={bill} />
          {isUnpaid && <WaySwitch value={way} onChange={setWay} />}
        </>
      }
    >
      <BillBody bill={bill} userId={userId} way={way} onRefresh={query.refetch} />
      <InvitationSheet bill={bill} open={inviting} onClose={() => setInviting(false)} />
    </Page>
  );
}
