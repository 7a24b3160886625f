import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Appear,
  BottomAction,
  Card,
  Illustration,
  MoneyRow,
  Scroll,
  SectionTitle,
  Stack,
  Text,
} from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { Receipts } from '../Receipts';
import type { BodyProps } from './body';
import { Members } from './Members';
import { PrintedLines } from './WholeBill';

export function Finished({ seat, onRefresh }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Bill'>['navigation']>();
  const { bill, userId } = seat;
  const ending = bill.paidAt ? 'paid' : 'voided';
  return (
    <>
      <Scroll onRefresh={onRefresh}>
        <Card>
          <Stack gap="xs" align="center" padding="s" role="status">
            <Appear by="pop">
              <Illustration name={bill.paidAt ? 'party' : 'receipt'} size={72} />
            </Appear>
            <Text variant="headline" align="center">
              {t(`bills.finished.${ending}.title`)}
            </Text>
            <Text tone="quiet" align="center">
              {t(`bills.finished.${ending}.text`)}
            </Text>
          </Stack>
          <Receipts bill={bill} userId={userId} />
        </Card>
        {bill.paidAt && <Members seat={seat} />}
        <Card>
          <SectionTitle title={t('bills.staff.lines')} />
          <PrintedLines lines={bill.lines} />
          {bill.writtenOff > 0 && (
            <MoneyRow tone="quiet" label={t('bills.sum.rounding')} amount={-bill.writtenOff} />
          )}
        </Card>
      </Scroll>
      {ending === 'voided' && (
        <BottomAction
          label={t('bills.finished.voided.action')}
          onPress={() => navigation.replace('PayBill', { venueId: bill.venueId })}
        />
      )}
    </>
  );
}
