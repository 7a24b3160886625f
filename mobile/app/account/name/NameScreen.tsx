export function NameScreen(): null {
  return null;
}
