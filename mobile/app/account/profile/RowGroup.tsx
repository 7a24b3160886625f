import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Card, Divider } from '../../../src/components';
import { useTheme } from '../../../src/theme';

/** Settings rows in one card, with a line between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const { space } = useTheme();
  return (
    <Card gap="xs" style={{ paddingVertical: space.xs }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
