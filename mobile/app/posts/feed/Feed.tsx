export function Feed(): null {
  return null;
}
