import type { SkCanvas } from '@shopify/react-native-skia';

import type { ChartColour, ChartPalette } from '../theme/chartPalettes';
import type { FontStyle, PaintKit } from './paintKit';
import type { ScreenPoint } from './view';

export type Lettering = { font: FontStyle; size: number; colour: ChartColour };
type Box = [left: number, top: number, right: number, bottom: number];
export type Shape = { svg: string; fill?: ChartColour; line?: ChartColour; dash?: number[]; clip?: Box };

/** Draws upright symbols and text, and keeps the text off everything that it has drawn. */
export type MarkPen = {
  symbol: (at: ScreenPoint, shapes: readonly Shape[], scale?: number, turnDeg?: number) => void;
  reserve: (at: ScreenPoint, radiusDp: number) => void;
  /** Centred on the point. False when there is no room. */
  text: (at: ScreenPoint, text: string, lettering: Lettering) => boolean;
  /** On the first free side of the point. */
  textBeside: (at: ScreenPoint, text: string, lettering: Lettering) => boolean;
};

const INTERSECT = 1;

export function createMarkPen(kit: PaintKit, canvas: SkCanvas, palette: ChartPalette): MarkPen {
  const taken: Box[] = [];
  const text: MarkPen['text'] = ({ x, y }, words, { font, size, colour }) => {
    const half = kit.textWidth(words, font, size) / 2;
    const box: Box = [x - half - 1, y - size / 2, x + half + 1, y + size / 2];
    if (taken.some((other) => box[0] < other[2] && other[0] < box[2] && box[1] < other[3] && other[1] < box[3]))
      return false;
    taken.push(box);
    canvas.drawText(words, x - half, y + size * 0.35, kit.fill(palette[colour]), kit.font(font, size));
    return true;
  };
  return {
    text,
    textBeside({ x, y }, words, lettering) {
      const acrossDp = kit.textWidth(words, lettering.font, lettering.size) / 2 + 10;
      const places = [
        [acrossDp, -6],
        [-acrossDp, -6],
        [acrossDp + 3, 7],
        [-acrossDp, 7],
        [0, 17],
      ];
      return places.some(([right, down]) => text({ x: x + right, y: y + down }, words, lettering));
    },
    reserve({ x, y }, radiusDp) {
      taken.push([x - radiusDp, y - radiusDp, x + radiusDp, y + radiusDp]);
    },
    symbol({ x, y }, shapes, scale = 1, turnDeg = 0) {
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      if (turnDeg !== 0) canvas.rotate(turnDeg, 0, 0);
      for (const { svg, fill, line, dash, clip } of shapes) {
        if (clip) {
          canvas.save();
          canvas.clipRect(kit.skia.XYWHRect(clip[0], clip[1], clip[2] - clip[0], clip[3] - clip[1]), INTERSECT, true);
        }
        if (fill) canvas.drawPath(kit.svgPath(svg), kit.fill(palette[fill]));
        if (line) canvas.drawPath(kit.svgPath(svg), kit.stroke(palette[line], 1, dash));
        if (clip) canvas.restore();
      }
      canvas.restore();
    },
  };
}

export function circleSvg(radius: number, centreY = 0): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${-radius} ${centreY}${arc} ${radius} ${centreY}${arc} ${-radius} ${centreY}Z`;
}
