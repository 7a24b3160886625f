export function CameraScanner(): null {
  return null;
}
