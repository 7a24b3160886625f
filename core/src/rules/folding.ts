const LATIN_TWINS = 'AaBCcEeHKkMOoPpTXxYy';
const CYRILLIC_TWINS = 'АаВСсЕеНКкМОоРрТХхУу';

function swapLetters(word: string, from: string, to: string): string {
  return Array.from(word, (letter) => to[from.indexOf(letter)] ?? letter).join('');
}

/** Mends a word typed with look-alike letters of the other alphabet, such as «Cуши» with a Latin C. */
function inOneAlphabet(word: string): string {
  if (!/[a-z]/i.test(word) || !/[а-я]/i.test(word)) return word;
  const cyrillic = swapLetters(word, LATIN_TWINS, CYRILLIC_TWINS);
  if (!/[a-z]/i.test(cyrillic)) return cyrillic;
  const latin = swapLetters(word, CYRILLIC_TWINS, LATIN_TWINS);
  return /[а-я]/i.test(latin) ? word : latin;
}

/** Words in lower case, with ё as е, and without accents or punctuation. */
export function foldedWords(text: string): string[] {
  const bare = text
    .normalize('NFD')
    .replace(/[иИ]\u0306/g, 'й')
    .replace(/[\u0300-\u036f'’`]/g, '');
  return (bare.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => inOneAlphabet(word).toLowerCase());
}

/** «ТЁПЛЫЙ  хлеб!» becomes «теплый хлеб». Done here because a database's locale may not know how. */
export function foldText(text: string): string {
  return foldedWords(text).join(' ');
}
