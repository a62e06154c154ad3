import type { LatLon } from '../geo/sphere';

export const PLACE_CATEGORIES = ['anchorage', 'fishing', 'mob', 'other'] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export type Place = LatLon & { id: string; name: string; category: PlaceCategory; note: string; createdAtMs: number };
