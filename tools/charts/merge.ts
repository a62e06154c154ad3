import { Clipper, Clipper64, ClipType, FillRule, PointInPolygonResult } from 'clipper2-ts';

import { boxesTouch, boxOf, reshaped } from './geometry';
import type { Cell, CellHeader, Feature, GridPoint } from './model';

/** The governing cell comes first: the highest band, then the later issue, then the larger scale. */
export function byPrecedence(a: CellHeader, b: CellHeader): number {
  return b.band - a.band || b.issued.localeCompare(a.issued) || a.scale - b.scale || a.name.localeCompare(b.name);
}

export function coverageOf(cell: Cell): GridPoint[][] {
  return cell.features.filter(({ cls }) => cls === 'M_COVR').flatMap(({ paths }) => paths);
}

function isInside(point: GridPoint, rings: GridPoint[][]): boolean {
  return (
    rings.filter((ring) => Clipper.pointInPolygon(point, ring) !== PointInPolygonResult.IsOutside).length % 2 === 1
  );
}

function subtract(feature: Feature, taken: GridPoint[][]): GridPoint[][] {
  if (feature.type === 'area') return Clipper.difference(feature.paths, taken, FillRule.NonZero);
  const clipper = new Clipper64();
  const lines: GridPoint[][] = [];
  clipper.addOpenSubject(feature.paths);
  clipper.addClip(taken);
  clipper.execute(ClipType.Difference, FillRule.NonZero, [], lines);
  return lines;
}

/** The cell's features, less whatever lies in `taken`: the coverage of the cells that outrank it. */
export function governedFeatures(cell: Cell, taken: GridPoint[][]): Feature[] {
  const edgeBoxes = taken.flatMap((ring) =>
    ring.map((point, index) => boxOf([[point, ring[(index + 1) % ring.length]]])),
  );
  return cell.features.flatMap((feature) => {
    const mayCross = feature.type !== 'point' && edgeBoxes.some((edge) => boxesTouch(edge, feature.box));
    if (mayCross) return reshaped(feature, subtract(feature, taken));
    return isInside(feature.paths[0][0], taken) ? [] : [feature];
  });
}

export function mergeCells(cells: readonly Cell[]): Feature[] {
  let taken: GridPoint[][] = [];
  return [...cells].sort(byPrecedence).flatMap((cell) => {
    const features = governedFeatures(cell, taken);
    taken = Clipper.union(taken, coverageOf(cell), FillRule.NonZero);
    return features;
  });
}
