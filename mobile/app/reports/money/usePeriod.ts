import type { Period } from '@samobranka/core/contract/reports';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import { useState } from 'react';
import { useMe } from '../../../src/hooks/useMe';
import { useNow } from '../../../src/hooks/useNow';

export const USUAL_SPANS = [7, 30] as const;

/** So many days up to today, or two chosen dates. */
type Span = number | Period;

export interface PeriodChoice {
  today: string;
  span: Span;
  period: Period;
  choose: (span: Span) => void;
}

export function usePeriod(): PeriodChoice {
  const today = venueDate(useNow(), useMe().data?.venue?.utcOffsetMinutes ?? 0);
  const [span, choose] = useState<Span>(USUAL_SPANS[0]);
  const period = typeof span === 'number' ? { from: addDays(today, 1 - span), to: today } : span;
  return { today, span, period, choose };
}
