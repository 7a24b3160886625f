export function SignInNavigator(): null {
  return null;
}
