import { PbfReader } from 'pbf';

/** S-57 attributes by acronym. A list is joined with commas, as in COLOUR "3,1". */
export type Attributes = Record<string, string | number | undefined>;
export type GeometryType = 'point' | 'line' | 'area';

export type TileFeature = {
  /** The S-57 class, such as DEPARE, which is also the layer's name. */
  cls: string;
  type: GeometryType;
  attributes: Attributes;
  /** Each path is x, y, x, y… in tile units. Rings are not closed, and fill even-odd. */
  paths: number[][];
};

export type VectorTile = { extent: number; features: TileFeature[] };

/** In the order of Mapbox Vector Tile 2.1's GeomType, which counts from 1. */
export const GEOMETRY_TYPES: readonly GeometryType[] = ['point', 'line', 'area'];
export const PATH_COMMAND = { moveTo: 1, lineTo: 2, close: 7 } as const;

type RawFeature = { type: number; tags: number[]; paths: number[][] };
type RawLayer = { name: string; extent: number; keys: string[]; values: (string | number)[]; features: RawFeature[] };

function readPaths(pbf: PbfReader): number[][] {
  const end = pbf.readVarint() + pbf.pos;
  const paths: number[][] = [];
  let path: number[] = [];
  let x = 0;
  let y = 0;
  while (pbf.pos < end) {
    const header = pbf.readVarint();
    const command = header & 7;
    if (command === PATH_COMMAND.close) continue;
    for (let count = header >> 3; count > 0 && pbf.pos < end; count--) {
      if (command === PATH_COMMAND.moveTo) paths.push((path = []));
      x += pbf.readSVarint();
      y += pbf.readSVarint();
      path.push(x, y);
    }
  }
  return paths;
}

function readFeatureField(tag: number, feature: RawFeature, pbf: PbfReader): void {
  if (tag === 2) pbf.readPackedVarint(feature.tags);
  else if (tag === 3) feature.type = pbf.readVarint();
  else if (tag === 4) feature.paths = readPaths(pbf);
}

function readValueField(tag: number, values: RawLayer['values'], pbf: PbfReader): void {
  if (tag === 1) values.push(pbf.readString());
  else if (tag === 3) values.push(pbf.readDouble());
  else if (tag === 6) values.push(pbf.readSVarint());
}

function readLayerField(tag: number, layer: RawLayer, pbf: PbfReader): void {
  if (tag === 1) layer.name = pbf.readString();
  else if (tag === 2) layer.features.push(pbf.readMessage(readFeatureField, { type: 0, tags: [], paths: [] }));
  else if (tag === 3) layer.keys.push(pbf.readString());
  else if (tag === 4) pbf.readMessage(readValueField, layer.values);
  else if (tag === 5) layer.extent = pbf.readVarint();
}

function readTileField(tag: number, tile: VectorTile, pbf: PbfReader): void {
  if (tag !== 3) return;
  const layer = pbf.readMessage<RawLayer>(readLayerField, {
    name: '',
    extent: 4096,
    keys: [],
    values: [],
    features: [],
  });
  tile.extent = layer.extent;
  for (const { type, tags, paths } of layer.features) {
    const attributes: Attributes = {};
    for (let index = 0; index < tags.length; index += 2)
      attributes[layer.keys[tags[index]]] = layer.values[tags[index + 1]];
    tile.features.push({ cls: layer.name, type: GEOMETRY_TYPES[type - 1], attributes, paths });
  }
}

/** Reads a Mapbox Vector Tile into flat number arrays: an object for each vertex would be too slow on a phone. */
export function decodeVectorTile(bytes: Uint8Array): VectorTile {
  return new PbfReader(bytes).readFields(readTileField, { extent: 4096, features: [] });
}
