import { openStatus, type Schedule } from '@samobranka/core/rules/hours';
import { DAY, MINUTE, venueDate } from '@samobranka/core/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import type { Status } from '../../../src/theme';

const CLOSING_SOON = 45 * MINUTE;

interface Opening {
  label: string;
  /** For a badge, where the label is too long. */
  short?: string;
  tone: Status;
}

/** Whether a venue is open and until when, in words. Null when its hours are unknown. */
export function useOpening(schedule: Schedule): Opening | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const status = openStatus(schedule, now);
  const offset = schedule.utcOffsetMinutes;
  const timeUntil = (moment: Date): number => moment.getTime() - now.getTime();

  if (status.state === 'unknown') return null;
  if (status.state === 'closed') {
    const { opensAt } = status;
    if (!opensAt) return { label: t('discovery.hours.closed'), tone: 'neutral' };
    const time =
      timeUntil(opensAt) < DAY
        ? format.time(opensAt, offset)
        : format.date(venueDate(opensAt, offset));
    return { label: t('discovery.hours.closedUntil', { time }), tone: 'neutral' };
  }

  if (!status.closesAt) return { label: t('discovery.hours.always'), tone: 'good' };
  const left = timeUntil(status.closesAt);
  if (left >= DAY) return { label: t('discovery.hours.open'), tone: 'good' };
  if (left <= CLOSING_SOON) {
    return {
      label: t('discovery.hours.closing', { minutes: Math.ceil(left / MINUTE) }),
      tone: 'bad',
    };
  }
  const time = format.time(status.closesAt, offset);
  return {
    label: t('discovery.hours.openUntil', { time }),
    short: t('discovery.hours.until', { time }),
    tone: 'good',
  };
}
