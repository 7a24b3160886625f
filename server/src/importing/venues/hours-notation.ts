// Maps and people spell hours in many ways. This rewrites them all in one notation:
// `Пн–Пт с 9 до 22, вс выходной` becomes `A-E9-22,GX`.

/** Monday to Sunday. */
export const DAY_LETTERS = 'ABCDEFG';
export const CLOSED = 'X';
export const BREAK = 'Y';
/** Public holidays, which a weekly timetable cannot hold. */
export const HOLIDAYS = 'H';

const word = (spellings: string): RegExp =>
  new RegExp(`(?<!\\p{Ll})(?:${spellings})(?!\\p{Ll})\\.?\\s*:?`, 'gu');

const REWRITES: [RegExp, string][] = [
  [/[\u2010-\u2015−]/g, '-'],
  [/[\n|]/g, ';'],
  [/[()]|\.$/g, ' '],
  [/(?<=\d)\.(?=\d\d)/g, ':'],
  [/\b(\d\d?)-(\d\d)\s*до\s*(\d\d?)-(\d\d)\b/g, '$1:$2-$3:$4'],
  [word('24/7|круглосуточно|24 часа|24 hours'), '0-24'],
  [word('без перерыв(?:а|ов)(?: и выходных)?|open'), ''],
  [word('ежедневно|каждый день|без выходных|daily|every day'), 'A-G'],
  [word('(?:в )?(?:будни|будние дни)|по будням|weekdays'), 'A-E'],
  [word('выходной(?: день)?|закрыто|не работает|off|closed|выходные(?=\\s*(?:$|[;,]))'), CLOSED],
  [word('(?:в )?выходные(?: дни)?|по выходным|weekends'), 'F-G'],
  [word('перерыв|обед'), BREAK],
  [word('ph|праздники'), HOLIDAYS],
  [word('mo|mon|monday|пн|пон|понедельника?'), 'A'],
  [word('tu|tue|tuesday|вт|вторника?'), 'B'],
  [word('we|wed|wednesday|ср|сред[аыу]'), 'C'],
  [word('th|thu|thursday|чт|четверга?'), 'D'],
  [word('fr|fri|friday|пт|пятниц[аыу]'), 'E'],
  [word('sa|sat|saturday|сб|суббот[аыу]'), 'F'],
  [word('su|sun|sunday|вс|вск|воскресень[ея]'), 'G'],
  [word('до|по|to'), '-'],
  [word('и|and'), ','],
  [word('[сc]|со|ч|from'), ''],
  // A space between two numbers parts them: `9-13 14-18`.
  [/(?<=\d)\s+(?=\d)/g, ','],
  [/\s/g, ''],
  // A dash that only leads from days to their hours: `сб — выходной`.
  [/(?<=[A-HY])-(?=[\dX])/g, ''],
  // A day off named last: `10–22, выходной — понедельник`.
  [/(?<=\d)[,;]?X-?([A-G][-,A-G]*)$/, ';$1X'],
];

export function toNotation(hours: string): string {
  return REWRITES.reduce((text, [from, to]) => text.replace(from, to), hours.toLowerCase());
}
