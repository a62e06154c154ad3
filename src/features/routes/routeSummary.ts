import { t } from '../../i18n/text';
import { pathLengthNm } from '../../lib/geo/sphere';
import { legBetween, type Waypoint } from '../../lib/routes/route';
import type { Formatter } from '../../lib/units/formatter';

declare global {
  interface PageParams {
    /** Edits the draft. */
    RouteEditor: undefined;
  }
}

export function routeSummary(waypoints: readonly Waypoint[], format: Formatter): string {
  return `${t('routes.legs', { count: Math.max(0, waypoints.length - 1) })} · ${format.distance(pathLengthNm(waypoints)).text}`;
}

export function legSummary(from: Waypoint, to: Waypoint, format: Formatter): string {
  const { trueBearingDeg, distanceNm } = legBetween(from, to);
  return `${format.bearing(distanceNm > 0 ? trueBearingDeg : null, from).text} · ${format.distance(distanceNm).text}`;
}
