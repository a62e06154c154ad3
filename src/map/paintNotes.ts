import type { TileFeature } from '../lib/chart/vectorTile';
import { METRES_PER_FOOT, type DepthUnit } from '../lib/units/units';
import type { Lettering, MarkPen } from './markPen';
import type { Mark } from './marks';
import type { View } from './view';

const ANCHOR = 'M0 -7V7M-3.5 -4H3.5M-6 2Q-5 7 0 7Q5 7 6 2';
const LANE_ARROW = 'M-3 16V-4H-7L0 -16L7 -4H3V16Z';
const OVERHEADS = new Set(['BRIDGE', 'CBLOHD', 'PIPOHD']);
const AREA_NOTES: Record<string, string> = { UNSARE: 'Unsurveyed', RESARE: 'Restricted', MIPARE: 'Military area' };
const NAME_LETTERING: Record<string, Lettering> = {
  BUAARE: { font: 'bold', size: 13, colour: 'ink' },
  LNDARE: { font: 'regular', size: 12, colour: 'ink' },
  LNDRGN: { font: 'regular', size: 12, colour: 'ink' },
  SEAARE: { font: 'italic', size: 12, colour: 'safetyContour' },
};
/** A shape that is cut by tiles or cells has a mark in each piece. */
const REPEAT_DP = 600;
const LEAST_LABELLED_DP = 40;

/** The least clearance, rounded down. One that the chart does not give is never shown as a number. */
export function clearanceLabel({ VERCLR, VERCCL, VERCSA }: TileFeature['attributes'], unit: DepthUnit): string {
  const chartedM = [VERCLR, VERCCL, VERCSA].filter((value) => typeof value === 'number');
  if (chartedM.length === 0) return 'clr ?';
  const leastM = Math.min(...chartedM);
  return unit === 'metres'
    ? `clr ${Math.floor(leastM * 10 + 1e-6) / 10} m`
    : `clr ${Math.floor(leastM / METRES_PER_FOOT)} ft`;
}

function withoutRepeats(repeatDp: number): (mark: Mark, text: string, write: () => boolean) => void {
  const written: { mark: Mark; text: string }[] = [];
  return (mark, text, write) => {
    const isRepeat = written.some(
      (other) => other.text === text && Math.hypot(other.mark.x - mark.x, other.mark.y - mark.y) < repeatDp,
    );
    if (!isRepeat && write()) written.push({ mark, text });
  };
}

/** Clearances, anchorages, lane directions and the kind of each special area. */
export function paintNotes(pen: MarkPen, marks: readonly Mark[], view: View, unit: DepthUnit): void {
  const once = withoutRepeats(REPEAT_DP / 6);
  for (const mark of marks) {
    const { cls, type, attributes } = mark.feature;
    const hasRoom = type === 'point' ? view.zoom >= 12 : mark.sizeDp >= LEAST_LABELLED_DP;
    if (OVERHEADS.has(cls)) {
      const text = clearanceLabel(attributes, unit);
      if (view.zoom >= (text.endsWith('?') ? 15 : 12))
        once(mark, text, () => pen.textBeside(mark, text, { font: 'bold', size: 11, colour: 'ink' }));
    } else if (hasRoom && cls === 'TSSLPT' && typeof attributes.ORIENT === 'number') {
      pen.symbol(mark, [{ svg: LANE_ARROW, line: 'magenta' }], 1, attributes.ORIENT - view.bearingDeg);
      pen.reserve(mark, 14);
    } else if (hasRoom && view.zoom >= 11 && cls === 'ACHARE') {
      pen.symbol(mark, [{ svg: ANCHOR, line: 'magenta' }]);
      pen.reserve(mark, 7);
    } else if (hasRoom && AREA_NOTES[cls] && (cls === 'UNSARE' || (view.zoom >= 12 && !mark.touchesLand(0)))) {
      const colour = cls === 'UNSARE' ? 'ink' : 'magenta';
      once(mark, cls, () => pen.text(mark, AREA_NOTES[cls], { font: 'italic', size: 11, colour }));
    }
  }
}

/** Place names, the largest places first. */
export function paintNames(pen: MarkPen, marks: readonly Mark[], zoom: number): void {
  const once = withoutRepeats(REPEAT_DP);
  const places = marks.filter(({ feature: { cls, type, attributes }, sizeDp }) => {
    // An ocean's name tells a skipper nothing inshore.
    if (zoom >= 9 && String(attributes.OBJNAM).endsWith(' Ocean')) return false;
    const showsAsPoint = zoom >= (cls === 'BUAARE' ? 9 : 11);
    return NAME_LETTERING[cls] && attributes.OBJNAM && (type === 'point' ? showsAsPoint : sizeDp >= LEAST_LABELLED_DP);
  });
  for (const mark of places.sort((a, b) => b.sizeDp - a.sizeDp)) {
    const name = String(mark.feature.attributes.OBJNAM);
    const lettering = NAME_LETTERING[mark.feature.cls];
    once(mark, name, () => pen.text(mark, name, lettering) || pen.textBeside(mark, name, lettering));
  }
}
