import type { Coordinates } from '@noshwheel/contract';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { MapRegion } from '../utils/search/mapRegion';

/** A screen reader speaks `title` and `description`, and the pin's callout shows them. */
export interface MapPin extends Coordinates {
  id: string;
  title: string;
  description?: string;
  color: string;
}

export interface PinMapProps {
  /** Read once, on mount. Required unless `isStill`. */
  initialRegion?: MapRegion;
  pins: MapPin[];
  /** Drawn as a dot. */
  userPosition?: Coordinates | null;
  /** The edges that controls cover, in points. The center and the handle refer to the rest. */
  padding?: { top?: number; bottom?: number };
  /** Frames `pins` and `userPosition`, takes no touches and is hidden from screen readers. */
  isStill?: boolean;
  /** Called when the map comes to rest, whether or not a gesture moved it. */
  onCenterChange?: (center: Coordinates) => void;
  onPinPress?: (pinId: string) => void;
  ref?: Ref<PinMapHandle>;
}

/** The last request that is made before the map is ready is applied when it is. */
export interface PinMapHandle {
  /** Leaves room for a whole pin at every point of `region`. */
  showRegion(region: MapRegion): void;
}

export interface WebPageProps {
  /** Only HTTPS pages load; any other initial URL calls `onError`. */
  url: string;
  onLoadEnd: () => void;
  /** Called when the page fails to load, its render process terminates, or it goes to `httpUrl`. */
  onError: (httpUrl?: string) => void;
  onCanGoBackChange: (canGoBack: boolean) => void;
  ref?: Ref<WebPageHandle>;
}

export interface WebPageHandle {
  goBack(): void;
}

export interface SkeletonProps {
  /** A tree of plain `View` elements. Each leaf is drawn as a placeholder block. */
  children: ReactElement;
  color: string;
  highlightColor: string;
  isAnimated: boolean;
}

export interface PhotoProps {
  url: string;
  onError: () => void;
}

/** `PinMap`, `WebPage` and `Photo` fill their parent. */
export interface PlatformComponents {
  /** Null when this build cannot show a map: on Android without a Google Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  WebPage: ComponentType<WebPageProps>;
  Skeleton: ComponentType<SkeletonProps>;
  Photo: ComponentType<PhotoProps>;
}
