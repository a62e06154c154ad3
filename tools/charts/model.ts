import type { ChartSource } from '../../src/lib/chart/format';
import type { TileId } from '../../src/lib/chart/tileId';
import type { Attributes, GeometryType } from '../../src/lib/chart/vectorTile';

/** Whole units of the world grid. */
export type GridPoint = { x: number; y: number };
export type GridBox = { left: number; top: number; right: number; bottom: number };

export type Feature = {
  cls: string;
  type: GeometryType;
  /** Shared by all pieces of one feature. `cell` names where it came from. */
  attributes: Attributes;
  /** Rings are not closed. An outer ring has a positive area, a hole a negative one. */
  paths: GridPoint[][];
  box: GridBox;
};

export type CellHeader = {
  name: string;
  source: ChartSource;
  /** The usage band, from 1 (overview) to 6 (berthing). */
  band: number;
  /** YYYYMMDD. */
  issued: string;
  /** The compilation scale's denominator. */
  scale: number;
};

/** Its M_COVR features are its coverage, and carry its `issued`, `scale` and `source` as attributes. */
export type Cell = CellHeader & { features: Feature[] };

/** The merged, ungeneralised features that lie in a tile or in the margin round it. */
export type TileContent = { id: TileId; features: Feature[] };

/** Makes one kind of file. It is asked for every tile, from the world down, until it answers with a leaf. */
export type TileMaker = {
  kind: string;
  /** `bytes` is left out where this zoom needs no file. */
  make: (tile: TileContent) => { bytes?: Uint8Array; leaf: boolean };
};
