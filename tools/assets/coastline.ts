import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';

import { wrapSignedDeg } from '../../src/lib/geo/sphere';
import { encodeDisplayTile } from '../charts/display/displayTiles';
import type { Cell, TileMaker } from '../charts/model';
import { cellFromGeoJson, type SourceFeature } from '../charts/sources/geoJson';

const LEAF_ZOOM = 3;

export const coastlineTiles: TileMaker = {
  kind: 'display',
  make({ id, features }) {
    const leaf = id.z === LEAF_ZOOM;
    return { bytes: encodeDisplayTile({ id, features: features.filter(({ cls }) => cls === 'LNDARE') }, leaf), leaf };
  },
};

/** The atlas's rings are spherical: they jump at 180°, and Antarctica's goes round the pole. */
function flattened(ring: Position[]): Position[] {
  let lon = ring[0][0];
  const flat = ring.map(([rawLon, lat]) => [(lon += wrapSignedDeg(rawLon - lon)), lat]);
  return Math.abs(lon - ring[0][0]) < 180 ? flat : [...flat, [lon, -90], [ring[0][0], -90], flat[0]];
}

export function coastlineCell(): Cell {
  const atlas = JSON.parse(readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8'));
  const { features } = feature(atlas, atlas.objects.land) as unknown as FeatureCollection<MultiPolygon>;
  const land = features[0].geometry.coordinates.flatMap((polygon) => {
    const rings = polygon.filter((ring) => ring.some(([, lat]) => lat > -89)).map(flattened);
    return [-360, 0, 360].map((shift): SourceFeature => ({
      cls: 'LNDARE',
      attributes: {},
      geometry: { type: 'Polygon', coordinates: rings.map((ring) => ring.map(([lon, lat]) => [lon + shift, lat])) },
    }));
  });
  const world = [
    [-180, -90],
    [180, -90],
    [180, 90],
    [-180, 90],
    [-180, -90],
  ];
  const source = { id: 'natural-earth', name: 'Natural Earth', notice: 'Made with Natural Earth.', hasDepths: false };
  return cellFromGeoJson({ name: 'WORLD', source, band: 1, issued: '20000101', scale: 50_000_000 }, [
    { cls: 'M_COVR', attributes: { CATCOV: 1 }, geometry: { type: 'Polygon', coordinates: [world] } },
    ...land,
  ]);
}
