import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Card, Divider } from '../../src/components';
import { useTheme } from '../../src/theme';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const { space } = useTheme();
  return (
    <Card gap="s" style={{ paddingVertical: space.s }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
