export function SignInLinks(): null {
  return null;
}
