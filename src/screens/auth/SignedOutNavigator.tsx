export function SignedOutNavigator(): null {
  return null;
}
