import type { Language } from '@samobranka/core/contract/common';
import { after, MINUTE, venueTime, type Moment } from '@samobranka/core/rules/time';
import type { InboxRow } from '../../db/tables/inbox';
import { venues } from '../../db/tables/venues';
import { utcOffsetOf } from '../venues/utc-offset';
import { en } from './wording/en';
import { ru } from './wording/ru';
import type { Notice } from './wording/wording';

const wordings = { ru, en };

const DAY_AND_MONTH = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
const dayFormats = {
  ru: new Intl.DateTimeFormat('ru', DAY_AND_MONTH),
  en: new Intl.DateTimeFormat('en-GB', DAY_AND_MONTH),
};

export const placeColumns = { name: venues.name, timeZone: venues.timeZone };

export interface PlacedEntry {
  entry: InboxRow;
  venue: { name: string; timeZone: string } | null;
}

/** The one text of an event, for the inbox, a push, a letter and an SMS. */
export function wordEntry({ entry, venue }: PlacedEntry, language: Language): Notice {
  const offset = venue ? utcOffsetOf(venue.timeZone, entry.createdAt) : 0;
  const when = (moment: Moment): string =>
    `${dayFormats[language].format(after(moment, offset * MINUTE))}, ${venueTime(moment, offset)}`;
  // `notify` stored the facts that go with the type.
  return wordings[language][entry.type](entry.facts as never, { venue: venue?.name ?? '', when });
}
