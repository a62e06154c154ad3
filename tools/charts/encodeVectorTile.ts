import { PbfWriter } from 'pbf';

import { GEOMETRY_TYPES, PATH_COMMAND } from '../../src/lib/chart/vectorTile';
import type { Feature } from './model';

type Layer = { name: string; extent: number; features: Feature[] };

const zigzag = (value: number): number => (value << 1) ^ (value >> 31);
const command = (id: number, count: number): number => (count << 3) | id;

function geometryCommands({ type, paths }: Feature): number[] {
  const commands = type === 'point' ? [command(PATH_COMMAND.moveTo, paths.length)] : [];
  let last = { x: 0, y: 0 };
  for (const path of paths) {
    path.forEach((point, index) => {
      if (index === 0 && type !== 'point') commands.push(command(PATH_COMMAND.moveTo, 1));
      if (index === 1) commands.push(command(PATH_COMMAND.lineTo, path.length - 1));
      commands.push(zigzag(point.x - last.x), zigzag(point.y - last.y));
      last = point;
    });
    if (type === 'area') commands.push(command(PATH_COMMAND.close, 1));
  }
  return commands;
}

function indexIn<Key>(table: Map<Key, number>, key: Key): number {
  if (!table.has(key)) table.set(key, table.size);
  return table.get(key) as number;
}

function writeValue(value: string | number, pbf: PbfWriter): void {
  if (typeof value === 'string') pbf.writeStringField(1, value);
  else if (Number.isInteger(value)) pbf.writeSVarintField(6, value);
  else pbf.writeDoubleField(3, value);
}

function writeLayer({ name, extent, features }: Layer, pbf: PbfWriter): void {
  const keys = new Map<string, number>();
  const values = new Map<string | number, number>();
  const writeFeature = (feature: Feature): void => {
    const tags = Object.entries(feature.attributes).flatMap(([key, value]) =>
      value === undefined ? [] : [indexIn(keys, key), indexIn(values, value)],
    );
    pbf.writePackedVarint(2, tags);
    pbf.writeVarintField(3, GEOMETRY_TYPES.indexOf(feature.type) + 1);
    pbf.writePackedVarint(4, geometryCommands(feature));
  };
  pbf.writeVarintField(15, 2);
  pbf.writeStringField(1, name);
  pbf.writeVarintField(5, extent);
  for (const feature of features) pbf.writeMessage(2, writeFeature, feature);
  for (const key of keys.keys()) pbf.writeStringField(3, key);
  for (const value of values.keys()) pbf.writeMessage(4, writeValue, value);
}

/** A Mapbox Vector Tile with a layer for each class. The paths are in tile units already. */
export function encodeVectorTile(features: readonly Feature[], extent: number): Uint8Array {
  const layers = new Map<string, Layer>();
  for (const feature of features) {
    if (!layers.has(feature.cls)) layers.set(feature.cls, { name: feature.cls, extent, features: [] });
    layers.get(feature.cls)?.features.push(feature);
  }
  const pbf = new PbfWriter();
  for (const layer of layers.values()) pbf.writeMessage(3, writeLayer, layer);
  return pbf.finish();
}
