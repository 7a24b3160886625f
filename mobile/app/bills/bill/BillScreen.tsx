import { awaitsMoney, formatBillCode } from '@samobranka/core/rules/bills';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, IconButton, Loaded, Page, PillSwitch } from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';
import type { ScreenProps } from '../../navigation/params';
import { BillProgress } from '../BillProgress';
import { InvitationSheet } from '../InvitationSheet';
import { tableTitle } from '../wording';
import { ByDishes } from './ByDishes';
import { Evenly } from './Evenly';
import { Finished } from './Finished';
import { useBill } from './useBill';
import { WholeBill } from './WholeBill';

const WAYS_TO_PAY = { dishes: ByDishes, evenly: Evenly, all: WholeBill };
type WayToPay = keyof typeof WAYS_TO_PAY;

export function BillScreen({ route }: ScreenProps<'Bill'>): ReactElement {
  const { t } = useTranslation();
  const { query, seat } = useBill(route.params.billId);
  const [way, setWay] = useState<WayToPay>('dishes');
  const [inviting, setInviting] = useState(false);

  if (!seat) {
    return (
      <Page title={t('bills.title')}>
        <Loaded query={query} skeleton={<CardBones count={2} lines={5} />}>
          {() => null}
        </Loaded>
      </Page>
    );
  }

  const { bill } = seat;
  const isUnpaid = awaitsMoney(bill.state);
  const code = isUnpaid && bill.code && t('bills.code', { code: formatBillCode(bill.code) });
  const ways = (Object.keys(WAYS_TO_PAY) as WayToPay[]).map((value) => ({
    value,
    label: t(`bills.ways.${value}`),
  }));
  const Body = isUnpaid ? WAYS_TO_PAY[way] : Finished;

  return (
    <Page
      title={tableTitle(t, bill.table)}
      subtitle={dotted([bill.venue.name, code])}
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
          {isUnpaid && <PillSwitch options={ways} value={way} onChange={setWay} />}
        </>
      }
    >
      <Body seat={seat} onRefresh={query.refetch} />
      <InvitationSheet bill={bill} open={inviting} onClose={() => setInviting(false)} />
    </Page>
  );
}
