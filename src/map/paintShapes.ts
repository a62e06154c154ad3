import type { SkCanvas } from '@shopify/react-native-skia';

import { metresPerWorld, nearestWorldX, toWorld } from '../lib/geo/mercator';
import { greatCirclePoints, type LatLon } from '../lib/geo/sphere';
import type { ChartPalette } from '../theme/chartPalettes';
import type { MapShape, Marker, Polyline } from './mapView';
import type { PaintKit } from './paintKit';
import { dpPerWorld, project, worldToScreen, type View } from './view';

/** A chord this long strays a few metres from its great circle. */
const CHORD_NM = 5;
const LABEL_SIZE = 13;

/** Each edge goes the short way round the world. */
export function screenPath(view: View, points: readonly LatLon[]): number[] {
  const path: number[] = [];
  let x = view.x;
  for (const position of points) {
    const world = toWorld(position);
    x = nearestWorldX(world.x, x);
    const point = worldToScreen(view, { x, y: world.y });
    path.push(point.x, point.y);
  }
  return path;
}

function paintPolyline(kit: PaintKit, canvas: SkCanvas, view: View, line: Polyline, palette: ChartPalette): void {
  const points = line.points.flatMap((point, index) =>
    index === 0 ? [point] : greatCirclePoints(line.points[index - 1], point, CHORD_NM).slice(1),
  );
  const casing = line.cased ? [kit.stroke(palette.halo, line.widthDp + 3)] : [];
  kit.drawPaths(
    canvas,
    [screenPath(view, points)],
    false,
    ...casing,
    kit.stroke(palette[line.colour], line.widthDp, line.dashDp),
  );
}

function paintMarker(kit: PaintKit, canvas: SkCanvas, view: View, marker: Marker, palette: ChartPalette): void {
  const { x, y } = project(view, marker.at);
  if (x < -100 || y < -100 || x > view.widthDp + 100 || y > view.heightDp + 100) return;
  const { radiusDp = 7, badge, label } = marker;
  const colour = palette[marker.colour];
  canvas.save();
  canvas.translate(x, y);
  if (marker.headingDeg !== undefined) canvas.rotate(marker.headingDeg - view.bearingDeg, 0, 0);
  for (const paint of [kit.stroke(palette.halo, 4), marker.hollow ? kit.stroke(colour, 2) : kit.fill(colour)]) {
    if (marker.svg) canvas.drawPath(kit.svgPath(marker.svg), paint);
    else canvas.drawCircle(0, 0, radiusDp, paint);
  }
  canvas.restore();
  const font = kit.font('bold', LABEL_SIZE);
  if (badge)
    canvas.drawText(
      badge,
      x - kit.textWidth(badge, 'bold', LABEL_SIZE) / 2,
      y + 4.5,
      kit.fill(marker.hollow ? colour : palette.halo),
      font,
    );
  if (label)
    for (const paint of [kit.stroke(palette.halo, 3), kit.fill(palette.ink)])
      canvas.drawText(label, x + radiusDp + 5, y + 4.5, paint, font);
}

export function paintShapes(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  shapes: readonly MapShape[],
  palette: ChartPalette,
): void {
  for (const shape of shapes) {
    if (shape.kind === 'polyline') paintPolyline(kit, canvas, view, shape, palette);
    else if (shape.kind === 'marker') paintMarker(kit, canvas, view, shape, palette);
    else if (shape.kind === 'painting') shape.paint(kit, canvas, view, palette);
    else if (shape.kind === 'area') {
      const outline = shape.outlineDp ? [kit.stroke(palette[shape.colour], shape.outlineDp)] : [];
      kit.drawPaths(
        canvas,
        [screenPath(view, shape.points)],
        true,
        kit.fill(palette[shape.colour], shape.opacity),
        ...outline,
      );
    } else {
      const { x, y } = project(view, shape.at);
      const radiusDp = (shape.radiusM / metresPerWorld(shape.at.lat)) * dpPerWorld(view.zoom);
      canvas.drawCircle(x, y, radiusDp, kit.fill(palette[shape.colour], 0.12));
      canvas.drawCircle(x, y, radiusDp, kit.stroke(palette[shape.colour], 2));
    }
  }
}
