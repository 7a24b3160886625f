export function GoogleMap(): null {
  return null;
}
