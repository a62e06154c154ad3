import type { Feature } from '../model';

/** Keeps the shoalest sounding in each square of `spacing` grid units, and every other feature. */
export function thinSoundings(features: readonly Feature[], spacing: number): Feature[] {
  const shoalest = new Map<string, Feature>();
  for (const feature of features) {
    if (feature.cls !== 'SOUNDG') continue;
    const square = `${Math.floor(feature.box.left / spacing)}/${Math.floor(feature.box.top / spacing)}`;
    const rival = shoalest.get(square);
    if (!rival || Number(feature.attributes.DEPTH) < Number(rival.attributes.DEPTH)) shoalest.set(square, feature);
  }
  return [...features.filter(({ cls }) => cls !== 'SOUNDG'), ...shoalest.values()];
}
