import type { ReactElement } from 'react';
import { Bone, Card, Divider, Row, Stack } from '../../src/components';
import { MoneyRowSkeleton } from '../bills/skeletons';

const TIP_CHIP_COUNT = 5;

function PurchaseSkeleton(): ReactElement {
  return (
    <Card>
      <MoneyRowSkeleton rowCount={2} />
    </Card>
  );
}

function SumsSkeleton(): ReactElement {
  return (
    <Card gap="m">
      <MoneyRowSkeleton rowCount={1} />
      <Divider />
      <Row justify="space-between">
        <Bone width={64} height={20} />
        <Bone width={80} height={20} />
      </Row>
    </Card>
  );
}

export function CheckoutSkeleton(): ReactElement {
  return (
    <>
      <PurchaseSkeleton />
      <Card gap="m">
        <Bone width={64} height={16} />
        <Row justify="space-between">
          <Bone width="66%" height={56} />
          <Bone width="31%" height={56} />
        </Row>
        <Bone width="60%" height={12} />
      </Card>
      <Card gap="m">
        <Bone width={64} height={16} />
        <Row gap="none" justify="space-between">
          {Array.from({ length: TIP_CHIP_COUNT }, (_, index) => (
            <Bone key={index} width="18%" height={44} round />
          ))}
        </Row>
      </Card>
      <SumsSkeleton />
    </>
  );
}

export function ReceiptSkeleton(): ReactElement {
  return (
    <>
      <Card variant="deep" padding="xl">
        <Stack align="center">
          <Bone width={56} height={56} round />
          <Bone width={88} height={16} />
          <Bone width={120} height={26} />
          <Bone width={100} height={12} />
        </Stack>
      </Card>
      <PurchaseSkeleton />
      <SumsSkeleton />
    </>
  );
}

export function BalanceSkeleton(): ReactElement {
  return (
    <Card gap="m">
      <Row gap="m">
        <Bone width={64} height={64} />
        <Stack grow>
          <Bone width="45%" />
          <Bone width="60%" height={24} />
        </Stack>
      </Row>
      <Row gap="xs">
        <Bone width="42%" height={22} />
        <Bone width="48%" height={22} />
      </Row>
    </Card>
  );
}
