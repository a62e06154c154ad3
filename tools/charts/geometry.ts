import { Clipper, Clipper64, ClipType, FillRule, PolyTree64, type PolyPath64 } from 'clipper2-ts';

import { GRID_BITS } from '../../src/lib/chart/format';
import type { TileId } from '../../src/lib/chart/tileId';
import type { Feature, GridBox, GridPoint } from './model';

export const GRID_SIZE = 2 ** GRID_BITS;

export function boxOf(paths: readonly GridPoint[][]): GridBox {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const path of paths) {
    for (const { x, y } of path) {
      if (x < box.left) box.left = x;
      if (x > box.right) box.right = x;
      if (y < box.top) box.top = y;
      if (y > box.bottom) box.bottom = y;
    }
  }
  return box;
}

export function boxesTouch(a: GridBox, b: GridBox): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function boxHolds(outer: GridBox, inner: GridBox): boolean {
  return (
    outer.left <= inner.left && outer.right >= inner.right && outer.top <= inner.top && outer.bottom >= inner.bottom
  );
}

/** `margin` is a share of the tile's side. */
export function tileBox({ z, x, y }: TileId, margin = 0): GridBox {
  const side = GRID_SIZE / 2 ** z;
  return {
    left: (x - margin) * side,
    top: (y - margin) * side,
    right: (x + 1 + margin) * side,
    bottom: (y + 1 + margin) * side,
  };
}

/** The feature with other paths, or nothing when none is left. */
export function reshaped(feature: Feature, paths: GridPoint[][]): Feature[] {
  return paths.length > 0 ? [{ ...feature, paths, box: boxOf(paths) }] : [];
}

export function wound(ring: GridPoint[], isOuter: boolean): GridPoint[] {
  return Clipper.area(ring) > 0 === isOuter ? ring : ring.reverse();
}

function cutRing(ring: GridPoint[], box: GridBox): GridPoint[][] {
  const pieces = Clipper.rectClip(box, [ring]);
  if (pieces.length === 0 || pieces[0] === ring) return pieces;
  const isOuter = Clipper.area(ring) > 0;
  return pieces.map((piece) => wound(piece, isOuter));
}

export function cutToBox(features: readonly Feature[], box: GridBox): Feature[] {
  return features.flatMap((feature) => {
    if (!boxesTouch(box, feature.box)) return [];
    if (boxHolds(box, feature.box)) return [feature];
    if (feature.type === 'line') return reshaped(feature, Clipper.rectClipLines(box, feature.paths));
    const rings = feature.paths.flatMap((ring) => cutRing(ring, box));
    // An outer ring and a hole that both surround the box cancel out.
    return Clipper.areaPaths(rings) > 0 ? reshaped(feature, rings) : [];
  });
}

/** Rings that do not cross, each outer ring followed by its holes, as vector tiles require. */
export function orderedRings(rings: GridPoint[][]): GridPoint[][] {
  const clipper = new Clipper64();
  const tree = new PolyTree64();
  clipper.addSubject(rings);
  clipper.execute(ClipType.Union, FillRule.Positive, tree);
  const childrenOf = (node: PolyPath64): PolyPath64[] =>
    Array.from({ length: node.count }, (_, index) => node.child(index));
  const withHoles = (outer: PolyPath64): GridPoint[][] => {
    const holes = childrenOf(outer);
    return [
      ...[outer, ...holes].map((node) => node.poly as GridPoint[]),
      ...holes.flatMap(childrenOf).flatMap(withHoles),
    ];
  };
  return childrenOf(tree).flatMap(withHoles);
}

export function vertexCount(features: readonly Feature[]): number {
  return features.reduce((sum, { paths }) => paths.reduce((count, path) => count + path.length, sum), 0);
}
