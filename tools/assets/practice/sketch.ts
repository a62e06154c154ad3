import type { Position } from 'geojson';

import type { Attributes } from '../../../src/lib/chart/vectorTile';
import { practicePosition } from '../../../src/lib/practice/archipelago';
import type { SourceFeature } from '../../charts/sources/geoJson';

/** Miles east and north of the archipelago's centre. */
export type Spot = [eastNm: number, northNm: number];

function toLonLat([eastNm, northNm]: Spot): Position {
  const { lat, lon } = practicePosition(eastNm, northNm);
  return [lon, lat];
}

export function point(cls: string, at: Spot, attributes: Attributes = {}): SourceFeature {
  return { cls, attributes, geometry: { type: 'Point', coordinates: toLonLat(at) } };
}

export function line(cls: string, spots: Spot[], attributes: Attributes = {}): SourceFeature {
  return { cls, attributes, geometry: { type: 'LineString', coordinates: spots.map(toLonLat) } };
}

/** The outer ring, then its holes. */
export function area(cls: string, rings: Spot[][], attributes: Attributes = {}): SourceFeature {
  return {
    cls,
    attributes,
    geometry: { type: 'Polygon', coordinates: rings.map((ring) => [...ring, ring[0]].map(toLonLat)) },
  };
}

export function rectangle(west: number, south: number, east: number, north: number): Spot[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

export function circle([east, north]: Spot, radiusNm: number): Spot[] {
  return Array.from({ length: 20 }, (_, step) => [
    east + radiusNm * Math.cos((step * Math.PI) / 10),
    north + radiusNm * Math.sin((step * Math.PI) / 10),
  ]);
}
