import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { Card, Divider } from '../../../src/components';
import { useTheme, type Space } from '../../../src/theme';

/** Settings rows in one card, with a line between each two. */
export function RowGroup({
  gap = 'xs',
  children,
}: PropsWithChildren<{ gap?: Space }>): ReactElement {
  const { space } = useTheme();
  return (
    <Card gap={gap} style={{ paddingVertical: space[gap] }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
