import type { Position } from '@samobranka/core/rules/distance';
import { isInRegionOf } from '@samobranka/core/rules/places';
import { useWatch } from 'react-hook-form';
import { useCity } from '../../discovery/useCity';
import type { StepProps } from './draft';

/** Null until a pin is placed, and again once the city is changed to one far from it. */
export function usePin(control: StepProps['control']): Position | null {
  const { city } = useCity();
  const pin: Position | undefined = useWatch({ control, name: 'pin' });
  return pin && isInRegionOf(city, pin) ? pin : null;
}
