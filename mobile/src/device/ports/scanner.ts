import type { ReactNode } from 'react';

/** `blocked` is denied for good: only the phone's settings can change it. */
export type CameraObstacle = 'unasked' | 'denied' | 'blocked' | 'unavailable';

/** A scanner fills its parent with the camera's picture. */
export interface ScannerProps {
  /** Called many times a second for as long as a QR code is in view. */
  onScan: (text: string) => void;
  /** Drawn instead of the picture. `ask` shows the system's question. */
  fallback: (obstacle: CameraObstacle, ask: () => void) => ReactNode;
  /** Drawn over the picture. */
  children?: ReactNode;
}
