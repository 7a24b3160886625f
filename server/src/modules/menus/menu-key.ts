import { foldText } from '@samobranka/core/rules/folding';

/** Names that differ only in case, ё or punctuation are one name. One without letters is its own. */
export function menuKey(name: string): string {
  return foldText(name) || name;
}
