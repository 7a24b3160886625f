export function MyOrders(): null {
  return null;
}
