import { DEPTH_AREAS, SUBMERGED_DANGERS } from '../lib/chart/classes';
import { ringsContain } from '../lib/chart/planar';
import type { TileFeature, VectorTile } from '../lib/chart/vectorTile';
import { SECTOR_REACH_DP, type SceneTile } from './scene';
import { dpPerWorld, worldToScreen, type ScreenPoint, type View } from './view';

/** Where a feature's symbol or text goes: a point, or the middle of a line or an area. */
export type Mark = ScreenPoint & {
  feature: TileFeature;
  /** The longer side of the box round its outline. A point has none. */
  sizeDp: number;
  /** The least charted depth round a danger, where it is known. */
  aroundM: number | null;
  /** Whether there is land under text that reaches this far to each side of it. */
  touchesLand: (reachDp: number) => boolean;
};

type Box = { left: number; top: number; right: number; bottom: number };
type Area = Box & { feature: TileFeature };
type Anchor = { x: number; y: number; size: number; feature: TileFeature; aroundM: number | null };
type TileIndex = { anchors: Anchor[]; land: Area[] };

const LABELLED_SHAPES = new Set(
  'ACHARE RESARE MIPARE TSSLPT UNSARE BRIDGE CBLOHD PIPOHD LNDRGN SEAARE BUAARE'.split(' '),
);
// prettier-ignore
const SIDES = [[0, 0], [-1, 0], [1, 0], [0, -0.5], [0, 0.5]];
const indexes = new WeakMap<VectorTile, TileIndex>();

function boxOf(paths: readonly number[][]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const path of paths)
    for (let index = 0; index < path.length; index += 2) {
      box.left = Math.min(box.left, path[index]);
      box.right = Math.max(box.right, path[index]);
      box.top = Math.min(box.top, path[index + 1]);
      box.bottom = Math.max(box.bottom, path[index + 1]);
    }
  return box;
}

const holds = ({ left, top, right, bottom, feature }: Area, x: number, y: number): boolean =>
  x >= left && x <= right && y >= top && y <= bottom && ringsContain(feature.paths, x, y);

function indexTile({ features, extent }: VectorTile): TileIndex {
  const areasOf = (takes: (cls: string) => boolean): Area[] =>
    features
      .filter(({ cls, type }) => type === 'area' && takes(cls))
      .map((feature) => ({ ...boxOf(feature.paths), feature }));
  const waters = areasOf((cls) => DEPTH_AREAS.has(cls));
  function depthAt(x: number, y: number): number | null {
    const depthM = waters.find((area) => holds(area, x, y))?.feature.attributes.DRVAL1;
    return typeof depthM === 'number' ? depthM : null;
  }
  const anchors: Anchor[] = [];
  for (const feature of features) {
    const isDanger = SUBMERGED_DANGERS.has(feature.cls);
    const mustShow = isDanger || feature.cls === 'LNDARE';
    if (feature.type !== 'point' && !mustShow && !LABELLED_SHAPES.has(feature.cls)) continue;
    for (const path of feature.paths) {
      const { left, top, right, bottom } = boxOf([path]);
      const [x, y] = [(left + right) / 2, (top + bottom) / 2];
      if (x < 0 || y < 0 || x >= extent || y >= extent) continue;
      const isSpan = feature.cls === 'BRIDGE';
      if (feature.type === 'area' && !mustShow && !isSpan && !ringsContain(feature.paths, x, y)) continue;
      const size = Math.max(right - left, bottom - top);
      anchors.push({ x, y, size, feature, aroundM: isDanger ? depthAt(x, y) : null });
    }
  }
  return { anchors, land: areasOf((cls) => cls === 'LNDARE') };
}

export function marksInView(view: View, tiles: readonly SceneTile[]): Mark[] {
  const marks: Mark[] = [];
  for (const { id, data } of tiles) {
    const index = indexes.get(data) ?? indexTile(data);
    indexes.set(data, index);
    const dpPerUnit = dpPerWorld(view.zoom - id.z) / data.extent;
    for (const { x: unitX, y: unitY, size, feature, aroundM } of index.anchors) {
      const { x, y } = worldToScreen(view, {
        x: (id.x + unitX / data.extent) / 2 ** id.z,
        y: (id.y + unitY / data.extent) / 2 ** id.z,
      });
      const marginDp = feature.cls === 'LIGHTS' ? SECTOR_REACH_DP : 40;
      if (x < -marginDp || y < -marginDp || x > view.widthDp + marginDp || y > view.heightDp + marginDp) continue;
      const touchesLand = (reachDp: number): boolean =>
        SIDES.some(([east, south]) =>
          index.land.some((area) =>
            holds(area, unitX + (east * reachDp) / dpPerUnit, unitY + (south * reachDp) / dpPerUnit),
          ),
        );
      marks.push({ x, y, feature, sizeDp: size * dpPerUnit, aroundM, touchesLand });
    }
  }
  return marks;
}
