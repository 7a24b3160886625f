import type { ReactElement } from 'react';
import { Bone, Card, CardBones, Divider, Row, RowGroup, Stack } from '../../src/components';
import { LINE_PICTURE } from './cart/CartLines';
import { DISH_PICTURE } from './dish/DishCard';

const TAB_WIDTHS = [48, 64, 60, 56];
const STEP_COUNT = 4;

export function MenuSkeleton(): ReactElement {
  return (
    <>
      <Row gap="l">
        {TAB_WIDTHS.map((width) => (
          <Bone key={width} width={width} height={20} />
        ))}
      </Row>
      <Divider />
      <Bone width={80} height={20} />
      <CardBones count={5} lines={3} picture={DISH_PICTURE} />
    </>
  );
}

export function CartSkeleton({ lineCount }: { lineCount: number }): ReactElement {
  return (
    <>
      <RowGroup gap="m">
        {Array.from({ length: lineCount }, (_, index) => (
          <Row key={index} gap="m">
            <Bone width={LINE_PICTURE} height={LINE_PICTURE} />
            <Stack grow>
              <Bone width="80%" />
              <Bone width="50%" />
            </Stack>
            <Bone width={112} height={44} round />
          </Row>
        ))}
      </RowGroup>
      <Bone width={128} height={18} />
      <CardBones count={1} picture={24} />
      <Bone height={58} />
      <Bone height={104} />
    </>
  );
}

export function MyOrdersSkeleton(): ReactElement {
  return (
    <>
      <Card variant="deep" gap="l" padding="l">
        <Bone width="50%" height={12} />
        <Bone width="80%" height={22} />
        <Row justify="space-between" gap="none">
          {Array.from({ length: STEP_COUNT }, (_, index) => (
            <Bone key={index} width="24%" height={5} />
          ))}
        </Row>
        <Bone width="60%" height={12} />
        <Bone height={44} />
      </Card>
      <Bone width={72} height={18} />
      <CardBones count={2} picture={52} button />
    </>
  );
}

export function QueueCardSkeleton(): ReactElement {
  return (
    <Card gap="m">
      <Row justify="space-between">
        <Bone width="40%" height={20} />
        <Bone width={52} height={20} />
      </Row>
      <Bone width={80} height={22} />
      <Divider />
      <Bone width="50%" />
      <Row justify="space-between" gap="none">
        <Bone width="80%" height={44} />
        <Bone width={44} height={44} round />
      </Row>
    </Card>
  );
}
