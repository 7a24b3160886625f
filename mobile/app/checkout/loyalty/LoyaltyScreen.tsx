export function LoyaltyScreen(): null {
  return null;
}
