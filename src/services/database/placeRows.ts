import type { Place } from '../../lib/places/place';
import type { Sql } from './database';

export function readPlaces(sql: Sql): Promise<Place[]> {
  return sql.all('SELECT * FROM places ORDER BY createdAtMs DESC');
}

export function writePlace(sql: Sql, { id, name, lat, lon, category, note, createdAtMs }: Place): Promise<void> {
  return sql.run(
    'INSERT OR REPLACE INTO places VALUES (?, ?, ?, ?, ?, ?, ?)',
    id,
    name,
    lat,
    lon,
    category,
    note,
    createdAtMs,
  );
}

export function deletePlaceRow(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM places WHERE id = ?', id);
}
