import initGdal from 'gdal3.js/node';
import type { Geometry } from 'geojson';
import { basename, dirname, join, relative } from 'node:path';

import { InputError } from '../../../src/lib/basics/inputError';
import type { ChartSource } from '../../../src/lib/chart/format';
import type { Attributes } from '../../../src/lib/chart/vectorTile';
import type { Cell } from '../model';
import { checkCellFiles } from './cellFiles';
import { cellFromGeoJson } from './geoJson';
import { S57_CLASSES } from './s57Classes';

type Row = { properties: Record<string, string | number | string[] | null>; geometry: Geometry | null };

const OPEN_OPTIONS = ['UPDATES=APPLY', 'SPLIT_MULTIPOINT=ON', 'ADD_SOUNDG_DEPTH=ON'];
const RECORD_FIELDS = /^(RCID|PRIM|GRUP|OBJL|RVER|AGEN|FIDN|FIDS|LNAM|LNAM_REFS|FFPT_RIND|SORIND)$/;
/** GDAL only warns of these, and goes on without the record or the change. */
const DAMAGE_WARNINGS = /corrupt|short|incomplete|update.*fail/i;
const NOAA_AGENCY_CODE = 550;

const NOAA: ChartSource = {
  id: 'noaa',
  name: 'NOAA Office of Coast Survey',
  notice:
    'Derived from NOAA ENC® data of the Office of Coast Survey (nauticalcharts.noaa.gov). These are not official charts, ' +
    'and NOAA does not endorse them. They may be outdated or wrong, and you use them at your own risk.',
  hasDepths: true,
};

const otherProducer = (agency: number): ChartSource => ({
  id: `s57-${agency}`,
  name: `S-57 producer ${agency}`,
  notice: 'Derived from S-57 cells. These are not official charts. The terms of their producer apply.',
  hasDepths: true,
});

function attributesOf({ properties }: Row): Attributes {
  const attributes: Attributes = {};
  for (const [key, raw] of Object.entries(properties)) {
    const value = Array.isArray(raw) ? raw.join(',') : raw;
    if (value !== null && value !== '' && !RECORD_FIELDS.test(key)) attributes[key] = value;
  }
  return attributes;
}

let gdalErrors: string[] = [];

async function readRows(path: string): Promise<Row[]> {
  const gdal = await initGdal({
    // gdal3.js finds its data only by a path relative to the working folder.
    path: relative('.', join(dirname(require.resolve('gdal3.js/node')), 'dist', 'package')),
    errorHandler: (message: string) => {
      if (message.startsWith('ERROR') || DAMAGE_WARNINGS.test(message)) gdalErrors.push(message);
    },
  });
  gdalErrors = [];
  const [dataset] = (await gdal.open(path, OPEN_OPTIONS)).datasets;
  try {
    const output = await gdal.ogr2ogr(dataset, ['-f', 'GeoJSONSeq'], 'cell');
    const text = Buffer.from(await gdal.getFileBytes(output)).toString();
    (gdal as unknown as { Module: { FS: { unlink: (path: string) => void } } }).Module.FS.unlink(output.local);
    return text
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
  } finally {
    await gdal.close(dataset);
  }
}

/** Reads a base cell with the updates that lie beside it. */
export async function readS57Cell(path: string): Promise<Cell> {
  const lastUpdate = checkCellFiles(path);
  const rows = await readRows(path).catch((): Row[] => []);
  const header = rows[0]?.properties;
  if (!header?.DSID_INTU || gdalErrors.length > 0) {
    throw new InputError(`${path}: the cell or one of its updates is damaged (${gdalErrors[0] ?? 'not S-57'})`);
  }
  if (Number(header.DSID_UPDN) !== lastUpdate)
    throw new InputError(`${path}: its updates could be applied only up to ${header.DSID_UPDN} of ${lastUpdate}`);
  const agency = Number(header.DSID_AGEN);
  const cell = cellFromGeoJson(
    {
      name: basename(path, '.000'),
      source: agency === NOAA_AGENCY_CODE ? NOAA : otherProducer(agency),
      band: Number(header.DSID_INTU),
      issued: String(header.DSID_ISDT),
      scale: Number(header.DSPM_CSCL),
    },
    rows.flatMap((row) => {
      const cls = S57_CLASSES[Number(row.properties.OBJL)];
      return cls && row.geometry ? [{ cls, attributes: attributesOf(row), geometry: row.geometry }] : [];
    }),
  );
  if (!cell.features.some(({ cls }) => cls === 'M_COVR'))
    throw new InputError(`${path}: the cell is damaged (it has no coverage)`);
  return cell;
}
