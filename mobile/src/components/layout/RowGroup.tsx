import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTheme, type Space } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a line between each two. */
export function RowGroup({
  gap = 's',
  children,
}: PropsWithChildren<{ gap?: Space }>): ReactElement {
  const { space } = useTheme();
  return (
    <Card gap={gap} style={{ paddingVertical: space[gap] }}>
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
