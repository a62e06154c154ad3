import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bbox } from '../lib/geo/bbox';
import type { LatLon } from '../lib/geo/sphere';
import type { ChartColour, ChartPalette } from '../theme/chartPalettes';
import type { PaintKit } from './paintKit';
import type { View } from './view';

/** Legs follow the great circle. */
export type Polyline = {
  kind: 'polyline';
  points: readonly LatLon[];
  colour: ChartColour;
  widthDp: number;
  dashDp?: readonly number[];
  cased?: boolean;
};

export type Marker = {
  kind: 'marker';
  at: LatLon;
  colour: ChartColour;
  /** A fixed SVG path in dp round the position. Without one, a dot of `radiusDp`. */
  svg?: string;
  radiusDp?: number;
  hollow?: boolean;
  /** The true direction in which the top of `svg` points. Without one, it stays upright. */
  headingDeg?: number;
  /** A few characters on the marker itself. */
  badge?: string;
  label?: string;
};

/** Edges are straight on the chart, as the sides of a box are. */
export type Area = {
  kind: 'area';
  points: readonly LatLon[];
  colour: ChartColour;
  opacity: number;
  outlineDp?: number;
};
export type Circle = { kind: 'circle'; at: LatLon; radiusM: number; colour: ChartColour };
/** For whole fields, such as wind, that are too many to list as shapes. */
export type Painting = {
  kind: 'painting';
  paint: (kit: PaintKit, canvas: SkCanvas, view: View, palette: ChartPalette) => void;
};
export type MapShape = Polyline | Marker | Area | Circle | Painting;

/** From the bottom up. */
export const SHAPE_LEVELS = ['field', 'area', 'track', 'route', 'mark', 'boat'] as const;
export type ShapeLevel = (typeof SHAPE_LEVELS)[number];

/** A point that a finger can drag. A drag goes on calling the handle that it began on. */
export type MapHandle = { at: LatLon; onDrag: (to: LatLon, phase: 'start' | 'move' | 'end') => void };

export type MapListener = {
  /** Return true to keep the tap from listeners of lower priority. */
  onTap?: (at: LatLon, view: View) => boolean;
  onLongPress?: (at: LatLon) => void;
  /** A finger moved the chart. */
  onPan?: () => void;
  /** The camera came to rest, or has moved far. */
  onRegionChange?: (view: View) => void;
  priority?: number;
};

export type CameraMove = { at?: LatLon; zoom?: number; bearingDeg?: number };

/** The seam between features and the canvas. */
export type MapView = {
  setShapes: (owner: string, level: ShapeLevel, shapes: readonly MapShape[]) => void;
  setHandles: (owner: string, handles: readonly MapHandle[]) => void;
  listen: (listener: MapListener) => () => void;
  view: () => View;
  moveTo: (move: CameraMove) => void;
  fit: (bbox: Bbox) => void;
};
