export function VenueMembership(): null {
  return null;
}
