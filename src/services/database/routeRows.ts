import type { Route, Waypoint } from '../../lib/routes/route';
import type { Sql } from './database';
import { insertRows } from './insertRows';

export async function readRoutes(sql: Sql): Promise<Route[]> {
  const heads = await sql.all<Omit<Route, 'waypoints'>>('SELECT * FROM routes ORDER BY updatedAtMs DESC');
  const routes = new Map(heads.map((head): [string, Route] => [head.id, { ...head, waypoints: [] }]));
  const rows = await sql.all<Waypoint & { routeId: string }>(
    'SELECT routeId, name, lat, lon FROM waypoints ORDER BY routeId, position',
  );
  for (const { routeId, ...waypoint } of rows) routes.get(routeId)?.waypoints.push(waypoint);
  return [...routes.values()];
}

/** Call it inside a transaction. */
export async function writeRoute(
  sql: Sql,
  { id, name, createdAtMs, updatedAtMs, totalNm, waypoints }: Route,
): Promise<void> {
  await eraseRoute(sql, id);
  await sql.run('INSERT INTO routes VALUES (?, ?, ?, ?, ?)', id, name, createdAtMs, updatedAtMs, totalNm);
  await insertRows(
    sql,
    'waypoints',
    waypoints.map((waypoint, position) => [id, position, waypoint.name, waypoint.lat, waypoint.lon]),
  );
}

export function eraseRoute(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM routes WHERE id = ?', id);
}
