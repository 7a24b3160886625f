/** «Русская · 350 м», without the facts that are missing. No line starts with a dot. */
export function dotted(facts: (string | number | false | null | undefined)[]): string {
  return facts.filter(Boolean).join('\u00a0· ');
}
