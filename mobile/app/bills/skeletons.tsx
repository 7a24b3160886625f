import type { ReactElement } from 'react';
import { Bone, Card, Row, RowGroup, Skeleton, Stack } from '../../src/components';

const LABEL_WIDTHS = ['55%', '40%', '62%', '35%'] as const;

/** Rows of a label and an amount. */
export function MoneyRowSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Stack gap="card" padding="xxs">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Bone width={LABEL_WIDTHS[index % LABEL_WIDTHS.length]} />
          <Bone width={52} />
        </Row>
      ))}
    </Stack>
  );
}

export function LineSkeleton(): ReactElement {
  return (
    <RowGroup gap="m">
      {LABEL_WIDTHS.map((width) => (
        <Row key={width} gap="m">
          <Bone width={24} height={24} />
          <Stack gap="s" grow>
            <Bone width={width} />
            <Bone width="30%" height={12} />
          </Stack>
          <Bone width={52} />
        </Row>
      ))}
    </RowGroup>
  );
}

/** Replaces `BillProgress` and the pill switch in the page header. */
export function BillProgressSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone width={120} height={12} />
      <Bone width={140} height={24} />
      <Bone height={8} />
      <Bone height={40} round />
    </Skeleton>
  );
}

export function BillSkeleton(): ReactElement {
  return (
    <>
      <LineSkeleton />
      <Card>
        <MoneyRowSkeleton rowCount={3} />
      </Card>
    </>
  );
}

function BoardTitleSkeleton(): ReactElement {
  return (
    <Row justify="space-between">
      <Bone width={80} height={20} />
      <Bone width={96} height={22} />
    </Row>
  );
}

export function BoardSkeleton(): ReactElement {
  return (
    <>
      <Card gap="m">
        <BoardTitleSkeleton />
        <Row gap="m">
          <Bone width={88} height={88} />
          <Stack grow>
            <Bone width="55%" height={24} />
            <Bone height={8} />
            <Bone width="80%" height={12} />
          </Stack>
        </Row>
        <Row justify="space-between">
          <Bone width="49%" height={44} />
          <Bone width="48%" height={44} />
        </Row>
      </Card>
      {LABEL_WIDTHS.slice(0, 2).map((width) => (
        <Card key={width}>
          <BoardTitleSkeleton />
          <Bone width={width} height={12} />
        </Card>
      ))}
    </>
  );
}
