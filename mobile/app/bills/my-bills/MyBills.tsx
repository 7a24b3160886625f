export function MyBills(): null {
  return null;
}
