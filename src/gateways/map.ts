import type { ComponentType } from 'react';

import type { Coordinates, Position, Region } from '@/domain/geo';
import type { Hue } from '@/theme/tokens';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  hue: Hue;
  isSelected?: boolean;
}

export interface MapViewProps {
  /** The map moves to this region whenever its values change. */
  region: Region;
  pins: MapPin[];
  /** The device's position, drawn with its accuracy. */
  position?: Position;
  /** The heights that other content covers at the edges of the map. */
  topInset?: number;
  bottomInset?: number;
  /** Disables gestures, for a map inside a scroll view. */
  isStatic?: boolean;
  onSelectPin?(pinId: string): void;
  /** Called when the tiles have rendered. The map SDKs report no load failure. */
  onLoad(): void;
}

export interface MapGateway {
  /** False in a build without a Maps API key, where mounting `MapView` would crash. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  /** Opens the phone's maps app. `destination` is address text or "lat, lng". */
  openDirections(destination: string): Promise<void>;
}
