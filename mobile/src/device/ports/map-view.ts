import type { Viewport } from '@samobranka/core/contract/venues';
import type { Position } from '@samobranka/core/rules/distance';
import type { ReactElement, Ref } from 'react';

export interface MapMarker {
  /** Changes whenever the look does, since a phone's map draws each marker only once. */
  key: string;
  position: Position;
  label: string;
  /** Drawn centred on the position. */
  look: ReactElement;
  onPress?(): void;
}

export interface MapHandle {
  /** Moves so that all of the viewport is in sight. */
  show(viewport: Viewport): void;
}

/** The map fills its parent. It draws the ground and the markers, and knows nothing of venues. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialViewport: Viewport;
  markers: MapMarker[];
  /** Tells what is in sight once the map is ready, and after every move. */
  onSettle(viewport: Viewport): void;
  /** A tap on the ground. */
  onPress?(position: Position): void;
}
