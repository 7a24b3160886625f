export function OrderQueue(): null {
  return null;
}
