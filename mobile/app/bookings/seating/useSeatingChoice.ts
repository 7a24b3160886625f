import type { Seating } from '@samobranka/core/contract/bookings';
import { bookingDates, slotsOn, type Booker } from '@samobranka/core/rules/bookings';
import type { Schedule } from '@samobranka/core/rules/hours';
import { venueDate, venueTime } from '@samobranka/core/rules/time';
import { useCallback, useMemo, useState } from 'react';
import { useNow } from '../../../src/hooks/useNow';

const USUAL_PARTY_SIZE = 2;

interface Picked {
  date?: string;
  /** By the wall clock, so that it stays chosen when the day changes. */
  time?: string;
  partySize: number;
}

export interface SeatingChoice extends Picked {
  date: string;
  dates: string[];
  openDates: string[];
  /** The chosen day's slots by the hours alone, whatever the seats. */
  times: string[];
  /** Null until one of those is chosen. */
  seating: Seating | null;
  utcOffsetMinutes: number;
  pick(changes: Partial<Omit<Picked, 'date'>>): void;
  /** Has a stable identity, for the memoised strip of days. */
  pickDate: (date: string) => void;
}

/** A day, a time and a party, starting on the first day that can be booked. */
export function useSeatingChoice(
  schedule: Schedule,
  initial: Partial<Seating> & { date?: string } = {},
  booker: Booker = 'guest',
): SeatingChoice {
  const { utcOffsetMinutes } = schedule;
  const now = useNow();
  const [picked, setPicked] = useState<Picked>({
    date: initial.startAt ? venueDate(initial.startAt, utcOffsetMinutes) : initial.date,
    time: initial.startAt && venueTime(initial.startAt, utcOffsetMinutes),
    partySize: initial.partySize ?? USUAL_PARTY_SIZE,
  });

  const { dates, openDates } = useMemo(() => {
    const all = bookingDates(venueDate(now, schedule.utcOffsetMinutes));
    const open = all.filter((day) => slotsOn(schedule, day, now, booker).length > 0);
    return { dates: all, openDates: open };
  }, [schedule, now, booker]);

  const pickDate = useCallback(
    (date: string) => setPicked((previous) => ({ ...previous, date })),
    [],
  );

  const firstDate = openDates[0] ?? venueDate(now, utcOffsetMinutes);
  const date = openDates.find((day) => day === picked.date) ?? firstDate;
  const times = slotsOn(schedule, date, now, booker).map((slot) => slot.toISOString());
  // A time picked for a day that has since run out must not slip to another day.
  const time = date === picked.date ? picked.time : undefined;
  const startAt = times.find((slot) => venueTime(slot, utcOffsetMinutes) === time);
  const shown = { date, time, partySize: picked.partySize };

  return {
    ...shown,
    dates,
    openDates,
    times,
    seating: startAt ? { startAt, partySize: picked.partySize } : null,
    utcOffsetMinutes,
    pick: (changes) => setPicked({ ...shown, ...changes }),
    pickDate,
  };
}
