import type { ComponentProps, ReactElement } from 'react';
import { ListRow, Stepper } from '../../src/components';

type CountRowProps = ComponentProps<typeof Stepper> & { hint?: string | null };

export function CountRow({ hint, ...stepper }: CountRowProps): ReactElement {
  return <ListRow title={stepper.label} subtitle={hint} trailing={<Stepper {...stepper} />} />;
}
