export function StaffBookings(): null {
  return null;
}
