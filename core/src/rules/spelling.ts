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
  yo: 'е',
  ye: 'е',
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
  [/э|й[ео]/g, 'е'],
  [/[ый]/g, 'и'],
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

/** Whether the rest of `typed` agrees with `word`, whose letters stand `shift` places further on. */
function agreesFrom(start: number, word: string, typed: string, shift: number): boolean {
  for (let at = start; at < typed.length; at++) {
    if (typed.charCodeAt(at) !== word.charCodeAt(at + shift)) return false;
  }
  return true;
}

/** Whether a word begins as typed, but for one letter that is wrong, missing, extra or swapped. */
export function beginsAlmost(word: string, typed: string): boolean {
  let typo = 0;
  while (typed.charCodeAt(typo) === word.charCodeAt(typo)) typo++;
  return (
    agreesFrom(typo + 1, word, typed, 0) ||
    agreesFrom(typo, word, typed, 1) ||
    agreesFrom(typo + 1, word, typed, -1) ||
    (agreesFrom(typo + 2, word, typed, 0) &&
      typed[typo] === word[typo + 1] &&
      typed[typo + 1] === word[typo])
  );
}
