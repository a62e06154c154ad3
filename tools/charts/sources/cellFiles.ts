import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { InputError, messageOf } from '../../../src/lib/basics/inputError';

// GDAL stops without a word at a missing update, and at a file cut between two records. Either would
// give a chart that looks current and lacks dangers, so the ISO 8211 framing is checked here first.

type Fields = Map<string, Buffer>;
type Identity = { edition: number; update: number };

const LEADER_BYTES = 24;
const FIELD_END = 0x1e;
const UNIT_END = '\x1f';
/** The binary subfields that come before the data set's name in DSID, and before the record counts in DSSI. */
const DSID_PREFIX_BYTES = 7;
const DSSI_PREFIX_BYTES = 3;
const DSSI_COUNTS = 8;
const CANCELLED_EDITION = 0;

function readRecord(bytes: Buffer, start: number): { fields: Fields; end: number } {
  function digits(offset: number, length: number): number {
    const text = bytes.toString('latin1', start + offset, start + offset + length);
    if (text.length < length || !/^ *\d+$/.test(text)) throw new Error(`no S-57 record at byte ${start}`);
    return Number(text);
  }
  const fieldArea = digits(12, 5);
  const [lengthSize, positionSize, tagSize] = [20, 21, 23].map((offset) => digits(offset, 1));
  const fields: Fields = new Map();
  // The leader's own length cannot state a record of over 99,999 bytes, so the fields give the end.
  let end = start + fieldArea;
  for (let entry = LEADER_BYTES; entry < fieldArea - 1; entry += tagSize + lengthSize + positionSize) {
    const from = start + fieldArea + digits(entry + tagSize + lengthSize, positionSize);
    const to = from + digits(entry + tagSize, lengthSize);
    if (to > bytes.length) throw new Error('it is cut short');
    // Two-byte text ends with the terminator and a zero.
    if (bytes[to - 1] !== FIELD_END && bytes[to - 2] !== FIELD_END) throw new Error(`a bad field at byte ${from}`);
    fields.set(bytes.toString('latin1', start + entry, start + entry + tagSize), bytes.subarray(from, to));
    end = Math.max(end, to);
  }
  if (fields.size === 0) throw new Error(`an empty record at byte ${start}`);
  return { fields, end };
}

function readIdentity(bytes: Buffer): Identity {
  const header = readRecord(bytes, readRecord(bytes, 0).end);
  const [identity, structure] = [header.fields.get('DSID'), header.fields.get('DSSI')];
  if (!identity || !structure) throw new Error('it has no S-57 header');

  let declared = 0;
  for (let index = 0; index < DSSI_COUNTS; index++) declared += structure.readUInt32LE(DSSI_PREFIX_BYTES + 4 * index);
  let found = 0;
  for (let start = header.end; start < bytes.length;) {
    const { fields, end } = readRecord(bytes, start);
    if (fields.has('FRID') || fields.has('VRID')) found++;
    start = end;
  }
  if (found < declared) throw new Error(`it is cut short, with ${found} of ${declared} records`);

  const [, edition, update] = identity.toString('latin1', DSID_PREFIX_BYTES).split(UNIT_END).map(Number);
  return { edition, update };
}

function identityOf(path: string): Identity {
  try {
    return readIdentity(readFileSync(path));
  } catch (error) {
    throw new InputError(`${path}: the file is damaged (${messageOf(error)})`);
  }
}

/** Checks that a base cell and the updates beside it are whole and in sequence. Returns the last update's number. */
export function checkCellFiles(basePath: string): number {
  const cell = basename(basePath, '.000');
  const updatePath = (update: number): string => join(dirname(basePath), `${cell}.${String(update).padStart(3, '0')}`);
  const base = identityOf(basePath);
  // A reissued base cell already holds the updates up to its own number.
  const updates = readdirSync(dirname(basePath))
    .filter((name) => name.slice(0, -4) === cell && /\.\d{3}$/.test(name))
    .map((name) => Number(name.slice(-3)))
    .filter((update) => update > base.update)
    .sort((a, b) => a - b);

  let last = base.update;
  for (const update of updates) {
    const path = updatePath(update);
    if (update !== last + 1)
      throw new InputError(`${updatePath(last + 1)}: this update is missing, and ${basename(path)} needs it`);
    const found = identityOf(path);
    if (found.edition === CANCELLED_EDITION)
      throw new InputError(`${path}: this update cancels the cell. Remove ${cell} from the sources.`);
    if (found.edition !== base.edition || found.update !== update)
      throw new InputError(
        `${path}: holds update ${found.update} of edition ${found.edition}, not update ${update} of edition ${base.edition}`,
      );
    last = update;
  }
  return last;
}
