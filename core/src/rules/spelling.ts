// Latin letters as a Russian reader would sound them. Longer groups come first.
const LATIN_SOUNDS: Record<string, string> = {
  shch: 'ш',
  sch: 'ш',
  sh: 'ш',
  ch: 'ч',
  zh: 'ж',
  kh: 'х',
  ph: 'ф',
  th: 'т',
  zz: 'с',
  oo: 'у',
  ce: 'се',
  ci: 'си',
  cy: 'си',
  ij: 'и',
  yj: 'и',
  a: 'а',
  b: 'б',
  c: 'к',
  d: 'д',
  e: 'е',
  f: 'ф',
  g: 'г',
  h: 'х',
  i: 'и',
  j: 'ж',
  k: 'к',
  l: 'л',
  m: 'м',
  n: 'н',
  o: 'о',
  p: 'п',
  q: 'к',
  r: 'р',
  s: 'с',
  t: 'т',
  u: 'у',
  v: 'в',
  w: 'в',
  x: 'кс',
  y: 'и',
  z: 'з',
};

// Sounds that transliterations disagree about.
const LIKE_SOUNDS: [RegExp, string][] = [
  [/[ьъ]/g, ''],
  [/[ый]/g, 'и'],
  [/э|и[ео]/g, 'е'],
  [/я/g, 'иа'],
  [/ю/g, 'иу'],
  [/щ/g, 'ш'],
  [/ц|тс/g, 'с'],
  [/дж/g, 'ж'],
  [/([а-я])\1+/g, '$1'],
];

const LATIN = new RegExp(Object.keys(LATIN_SOUNDS).join('|'), 'g');

/** A folded word as written and as it sounds. «теплый» and `tepliy` sound the same. */
export function spellingsOf(word: string): string[] {
  const cyrillic = word.replace(LATIN, (letters) => LATIN_SOUNDS[letters] ?? letters);
  const sound = LIKE_SOUNDS.reduce((text, [from, to]) => text.replace(from, to), cyrillic);
  return sound === word || sound === '' ? [word] : [word, sound];
}

/** Whether a word begins as typed, but for one letter that is wrong, missing, extra or swapped. */
export function beginsAlmost(word: string, typed: string): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same++;
  const rest = typed.slice(same + 1);
  const swapped = typed[same] === word[same + 1] && typed[same + 1] === word[same];
  return (
    word.startsWith(rest, same + 1) ||
    word.startsWith(typed.slice(same), same + 1) ||
    word.startsWith(rest, same) ||
    (swapped && word.startsWith(rest.slice(1), same + 2))
  );
}
