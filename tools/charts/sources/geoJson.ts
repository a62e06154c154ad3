import type { Geometry, Position } from 'geojson';

import type { Attributes, GeometryType } from '../../../src/lib/chart/vectorTile';
import { toWorld } from '../../../src/lib/geo/mercator';
import { boxOf, GRID_SIZE, wound } from '../geometry';
import type { Cell, CellHeader, Feature, GridPoint } from '../model';

/** A GeoJSON geometry with an S-57 class and S-57 attribute names. */
export type SourceFeature = { cls: string; attributes: Attributes; geometry: Geometry };

function toGrid([lon, lat]: Position): GridPoint {
  const { x, y } = toWorld({ lat, lon });
  return { x: Math.round(x * GRID_SIZE), y: Math.round(y * GRID_SIZE) };
}

const toRings = (polygon: Position[][]): GridPoint[][] =>
  polygon.map((ring, index) => wound(ring.slice(0, -1).map(toGrid), index === 0));

function shapesOf(geometry: Geometry): [GeometryType, GridPoint[][]][] {
  switch (geometry.type) {
    case 'Point':
      return [['point', [[toGrid(geometry.coordinates)]]]];
    case 'MultiPoint':
      return geometry.coordinates.map((point) => ['point', [[toGrid(point)]]]);
    case 'LineString':
      return [['line', [geometry.coordinates.map(toGrid)]]];
    case 'MultiLineString':
      return [['line', geometry.coordinates.map((line) => line.map(toGrid))]];
    case 'Polygon':
      return [['area', toRings(geometry.coordinates)]];
    case 'MultiPolygon':
      return [['area', geometry.coordinates.flatMap(toRings)]];
    case 'GeometryCollection':
      return geometry.geometries.flatMap(shapesOf);
  }
}

export function cellFromGeoJson(header: CellHeader, sourceFeatures: readonly SourceFeature[]): Cell {
  const { name, issued, scale, source } = header;
  const features = sourceFeatures
    .filter(({ cls, attributes }) => cls !== 'M_COVR' || attributes.CATCOV === 1)
    .flatMap(({ cls, attributes: own, geometry }): Feature[] => {
      const attributes = { ...(cls === 'M_COVR' ? { issued, scale, source: source.name } : own), cell: name };
      return shapesOf(geometry)
        .filter(([, paths]) => paths[0]?.length > 0)
        .map(([type, paths]) => ({ cls, type, attributes, paths, box: boxOf(paths) }));
    });
  return { ...header, features };
}
