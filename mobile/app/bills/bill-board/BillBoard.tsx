export function BillBoard(): null {
  return null;
}
