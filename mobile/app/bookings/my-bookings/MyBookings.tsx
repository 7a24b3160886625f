export function MyBookings(): null {
  return null;
}
