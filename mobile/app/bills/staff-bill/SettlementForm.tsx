import {
  newSettlement,
  staffBillRoutes,
  type NewSettlement,
  type StaffBill,
} from '@samobranka/core/contract/staff-bills';
import { standingOf, worthOf } from '@samobranka/core/rules/bill-standing';
import { formatRoubles, type Kopecks } from '@samobranka/core/rules/money';
import { worthOfParts } from '@samobranka/core/rules/share-breakdown';
import { amountDue, portionsFor } from '@samobranka/core/rules/shares';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChoiceGrid,
  MainAction,
  MoneyField,
  Notice,
  showSuccess,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { newId } from '../../../src/services/new-id';
import { PurposeChoice, type NamedPurpose } from './PurposeChoice';

const money = newSettlement.pick({ method: true, amount: true });

export function SettlementForm({
  bill,
  onDone,
}: {
  bill: StaffBill;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [purpose, setPurpose] = useState<NamedPurpose>({});
  const { control, handleSubmit, setValue } = useSchemaForm(money, {
    defaultValues: { method: 'cash', amount: bill.free },
  });
  const [method, amount] = useWatch({ control, name: ['method', 'amount'] });
  const settle = useWrite(staffBillRoutes.settle, {
    refreshes: ['reports'],
    onSuccess() {
      showSuccess(t('bills.settle.done'));
      onDone();
    },
  });

  const standing = standingOf(bill);
  const { parts, unclaimed } = standing.evenSplit;
  const evenPart =
    parts && unclaimed.n > 0 ? amountDue(worthOfParts(standing, { take: 1, parts }), bill.free) : 0;
  const priceOf = (named: NamedPurpose): Kopecks =>
    amountDue(worthOf(portionsFor(standing, named)), bill.free);
  const shortfall = priceOf(purpose) - amount;
  const free = formatRoubles(bill.free);

  return (
    <>
      <ChoiceGrid<NewSettlement['method']>
        columns={2}
        label={t('bills.settle.method')}
        options={money.shape.method.options.map((value) => ({
          value,
          label: t(`bills.method.${value}`),
        }))}
        value={method}
        onChange={(chosen) => setValue('method', chosen)}
      />
      <PurposeChoice
        bill={bill}
        value={purpose}
        onChange={(named) => {
          setPurpose(named);
          setValue('amount', named.userId || named.lineIds ? priceOf(named) : bill.free);
        }}
      />
      <MoneyField control={control} name="amount" label={t('bills.settle.amount')} />
      {evenPart > 0 && (
        <Chip
          role="button"
          label={t('bills.settle.evenPart', { amount: formatRoubles(evenPart) })}
          onPress={() => setValue('amount', evenPart)}
        />
      )}
      {bill.reserved > 0 && (
        <Notice text={t('bills.settle.reserved', { amount: formatRoubles(bill.reserved) })} />
      )}
      {amount > 0 && shortfall > 0 && (
        <Notice text={t('bills.settle.short', { amount: formatRoubles(shortfall) })} />
      )}
      <MainAction
        label={t('bills.settle.confirm', { amount: formatRoubles(amount || 0) })}
        blockedBy={
          (amount > bill.free || bill.free === 0) && t('bills.settle.atMost', { amount: free })
        }
        loading={settle.isPending}
        onPress={handleSubmit((fields) =>
          settle.mutate({ params: { id: bill.id }, body: { id, ...fields, ...purpose } }),
        )}
      />
    </>
  );
}
