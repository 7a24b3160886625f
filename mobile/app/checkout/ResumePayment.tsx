export function ResumePayment(): null {
  return null;
}
