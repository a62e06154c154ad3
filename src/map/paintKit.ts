import type { Skia, SkCanvas, SkFont, SkPaint, SkPath, SkTypeface } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;
export const FONT_STYLES = ['regular', 'italic', 'bold'] as const;
export type FontStyle = (typeof FONT_STYLES)[number];

/** Skia objects that are made once and shared, since each call crosses to native code on a phone. */
export type PaintKit = {
  skia: SkiaApi;
  fill: (colour: string, opacity?: number) => SkPaint;
  stroke: (colour: string, width: number, dash?: readonly number[]) => SkPaint;
  font: (style: FontStyle, size: number) => SkFont;
  textWidth: (text: string, style: FontStyle, size: number) => number;
  /** For fixed shapes only: each is kept. */
  svgPath: (svg: string) => SkPath;
  /** Draws flat paths (x, y, x, y…) with each paint, in one call for each. */
  drawPaths: (canvas: SkCanvas, paths: readonly number[][], closed: boolean, ...paints: SkPaint[]) => void;
};

// Skia's own enums cannot be imported in Node, where the same painter runs.
const STROKE_STYLE = 1;
const ROUND = 1;
const VERB = { move: 0, line: 1, close: 5 };

function keeping<Value>(): (key: string, make: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, make) => values.get(key) ?? (values.set(key, make()).get(key) as Value);
}

export function makePath(skia: SkiaApi, paths: readonly number[][], closed: boolean): SkPath {
  const commands: number[][] = [];
  for (const path of paths) {
    for (let index = 0; index < path.length; index += 2)
      commands.push([index === 0 ? VERB.move : VERB.line, path[index], path[index + 1]]);
    if (closed) commands.push([VERB.close]);
  }
  return skia.Path.MakeFromCmds(commands) as SkPath;
}

export function createPaintKit(skia: SkiaApi, fontFiles: Record<FontStyle, Uint8Array>): PaintKit {
  const [paints, fonts, typefaces, svgPaths, advances] = [
    keeping<SkPaint>(),
    keeping<SkFont>(),
    keeping<SkTypeface>(),
    keeping<SkPath>(),
    keeping<number>(),
  ];
  function newPaint(colour: string): SkPaint {
    const paint = skia.Paint();
    paint.setColor(skia.Color(colour));
    return paint;
  }
  const typeface = (style: FontStyle): SkTypeface =>
    typefaces(style, () => skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontFiles[style])) as SkTypeface);
  const font: PaintKit['font'] = (style, size) =>
    fonts(`${style}${size}`, () => {
      const made = skia.Font(typeface(style), size);
      made.setSubpixel(true);
      made.setLinearMetrics(true);
      return made;
    });
  return {
    skia,
    font,
    fill: (colour, opacity = 1) =>
      paints(`${colour}@${opacity}`, () => {
        const paint = newPaint(colour);
        if (opacity < 1) paint.setAlphaf(opacity);
        return paint;
      }),
    stroke: (colour, width, dash) =>
      paints(`${colour}/${width}/${dash}`, () => {
        const paint = newPaint(colour);
        paint.setStyle(STROKE_STYLE);
        paint.setStrokeWidth(width);
        paint.setStrokeJoin(ROUND);
        if (dash) paint.setPathEffect(skia.PathEffect.MakeDash([...dash], 0));
        return paint;
      }),
    textWidth: (text, style, size) =>
      [...text].reduce(
        (sum, letter) => sum + size * advances(style + letter, () => font(style, 100).getTextWidth(letter) / 100),
        0,
      ),
    svgPath: (svg) => svgPaths(svg, () => skia.Path.MakeFromSVGString(svg) as SkPath),
    drawPaths(canvas, paths, closed, ...withPaints) {
      if (paths.length === 0) return;
      const path = makePath(skia, paths, closed);
      for (const paint of withPaints) canvas.drawPath(path, paint);
      path.dispose();
    },
  };
}
