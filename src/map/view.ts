import type { TileId } from '../lib/chart/tileId';
import { bboxWidthDeg, type Bbox } from '../lib/geo/bbox';
import { fromWorld, nearestWorldX, toWorld, type WorldPoint } from '../lib/geo/mercator';
import { RADIANS_PER_DEGREE, type LatLon } from '../lib/geo/sphere';

/** The world is 512 dp wide at zoom 0. */
export const TILE_DP = 512;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

/** `bearingDeg` is the true direction that points up the screen. */
export type Camera = WorldPoint & { zoom: number; bearingDeg: number };
export type Size = { widthDp: number; heightDp: number };
export type View = Camera & Size;
/** In dp from the top left. */
export type ScreenPoint = { x: number; y: number };

export function dpPerWorld(zoom: number): number {
  'worklet';
  return TILE_DP * 2 ** zoom;
}

/** Does not wrap round the world: `point.x` may lie outside 0 to 1. */
export function worldToScreen(view: View, point: WorldPoint): ScreenPoint {
  'worklet';
  const scale = dpPerWorld(view.zoom);
  const cos = Math.cos(view.bearingDeg * RADIANS_PER_DEGREE) * scale;
  const sin = Math.sin(view.bearingDeg * RADIANS_PER_DEGREE) * scale;
  const east = point.x - view.x;
  const south = point.y - view.y;
  return { x: view.widthDp / 2 + east * cos + south * sin, y: view.heightDp / 2 - east * sin + south * cos };
}

export function screenToWorld(view: View, point: ScreenPoint): WorldPoint {
  'worklet';
  const scale = dpPerWorld(view.zoom);
  const cos = Math.cos(view.bearingDeg * RADIANS_PER_DEGREE) / scale;
  const sin = Math.sin(view.bearingDeg * RADIANS_PER_DEGREE) / scale;
  const right = point.x - view.widthDp / 2;
  const down = point.y - view.heightDp / 2;
  return { x: view.x + right * cos - down * sin, y: view.y + right * sin + down * cos };
}

/** The nearest copy of a world point on the screen. */
export function nearestOnScreen(view: View, point: WorldPoint): ScreenPoint {
  'worklet';
  return worldToScreen(view, { x: nearestWorldX(point.x, view.x), y: point.y });
}

export function project(view: View, position: LatLon): ScreenPoint {
  return nearestOnScreen(view, toWorld(position));
}

export function unproject(view: View, point: ScreenPoint): LatLon {
  return fromWorld(screenToWorld(view, point));
}

export function worldBounds(view: View): { left: number; top: number; right: number; bottom: number } {
  const corners = [0, 1, 2, 3].map((corner) =>
    screenToWorld(view, { x: (corner & 1) * view.widthDp, y: (corner >> 1) * view.heightDp }),
  );
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

/** `x` is not wrapped, so it places the tile beside its neighbours across 180°. */
export function tilesInView(view: View, z: number): TileId[] {
  const { left, top, right, bottom } = worldBounds(view);
  const count = 2 ** z;
  const tiles: TileId[] = [];
  for (let y = Math.max(0, Math.floor(top * count)); y < Math.min(count, bottom * count); y++) {
    for (let x = Math.floor(left * count); x < right * count; x++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** The north-up camera that shows a box with some room round it. */
export function cameraForBbox(bbox: Bbox, { widthDp, heightDp }: Size, maxZoom = 15): Camera {
  const northWest = toWorld({ lat: bbox[3], lon: bbox[0] });
  const width = bboxWidthDeg(bbox) / 360;
  const height = toWorld({ lat: bbox[1], lon: 0 }).y - northWest.y;
  const zoom = Math.log2((0.7 * Math.min(widthDp / width, heightDp / height)) / TILE_DP);
  return {
    x: northWest.x + width / 2,
    y: northWest.y + height / 2,
    zoom: Math.max(MIN_ZOOM, Math.min(maxZoom, zoom)),
    bearingDeg: 0,
  };
}
