export function TodayTakings(): null {
  return null;
}
