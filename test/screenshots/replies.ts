const NAME = /^(name|displayName|pickupName|guestName|venueName|title|address)$/;
const SUM =
  /^(price|amount|total|subtotal|unpaid|paid|reserved|free|share|settled|writtenOff|averageBill|tip|tips|balance)$/;

const FILLER = ' Константинопольская-Преображенская на Большой Никитской улице';
const LONG_NAME = 60;
/** Makes an ordinary bill a seven-digit sum, and keeps its parts adding up. */
const INFLATION = 1001;

/** The same reply with 60-letter names and very large sums. */
export function stretched(reply: unknown): unknown {
  return JSON.parse(JSON.stringify(reply), (key, value: unknown) => {
    if (typeof value === 'string' && value && NAME.test(key))
      return value.padEnd(LONG_NAME, FILLER);
    return typeof value === 'number' && SUM.test(key) ? value * INFLATION : value;
  });
}

/** The same reply with nothing in it, if it is a list. */
export function emptied(reply: unknown): unknown {
  const isList = typeof reply === 'object' && reply !== null && 'items' in reply;
  return isList ? { ...reply, items: [], nextCursor: null } : reply;
}
