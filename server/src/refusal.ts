import type { Localized } from '@samobranka/core/contract/common';

type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;

/** A "no" with a reason that can be shown to the person as it is. Throwing it rolls back. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly reason: Localized,
    readonly details?: Record<string, unknown>,
  ) {
    super(reason.en);
  }
}

/** Also the answer for what belongs to someone else, so that ids reveal nothing. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found', {
    ru: 'Не нашли того, что вы ищете',
    en: 'We could not find that',
  });
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}

export function forbidden(): Refusal {
  return new Refusal(403, 'forbidden', {
    ru: 'Для этого действия у вас нет прав',
    en: 'You are not allowed to do that',
  });
}

export function busy(): Refusal {
  return new Refusal(503, 'busy', {
    ru: 'Сервис перегружен. Попробуйте через минуту',
    en: 'The service is busy. Try again in a minute',
  });
}

/** `faults` maps each wrong field to what is wrong with it. */
export function invalidInput(faults: Record<string, string>): Refusal {
  const fields = Object.keys(faults).join(', ');
  return new Refusal(
    400,
    'invalid_input',
    { ru: 'Проверьте введённые данные', en: `Check these fields: ${fields}` },
    faults,
  );
}
