import type { EventFacts, EventType } from '@samobranka/core/rules/events';
import type { Moment } from '@samobranka/core/rules/time';

export interface Notice {
  title: string;
  body: string;
}

/** The event's venue, and its wall clock in the reader's language. */
export interface Place {
  venue: string;
  /** «12 марта, 19:00»: a notice is read on other days too, so never "today". */
  when(moment: Moment): string;
}

export type Wording = {
  [Type in EventType]: (facts: EventFacts[Type], place: Place) => Notice;
};

/** The details make one line, and a sentence may follow on the next. */
export function notice(title: string, details: string[], sentence?: string): Notice {
  return { title, body: [details.join(' · '), sentence].filter(Boolean).join('\n') };
}
