import type { Moment } from '@samobranka/core/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../src/hooks/useFormat';

/** «к 13:30» for today, and otherwise «завтра к 13:30», by the venue's clock. */
export function usePickupWords(utcOffsetMinutes: number): (pickupAt: Moment) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (pickupAt) => {
    const day = format.day(pickupAt, utcOffsetMinutes);
    const time = format.time(pickupAt, utcOffsetMinutes);
    if (day === t('common.today')) return t('orders.by.today', { time });
    return t(day === t('common.tomorrow') ? 'orders.by.tomorrow' : 'orders.by.day', { day, time });
  };
}
