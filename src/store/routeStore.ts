import { create } from 'zustand';

import { pathLengthNm } from '../lib/geo/sphere';
import type { Route, Waypoint } from '../lib/routes/route';
import { nowMs } from '../services/clock';
import { database } from '../services/database/database';
import { eraseRoute, readRoutes, writeRoute } from '../services/database/routeRows';
import { newId } from '../services/ids';

export type RouteInput = { id?: string | null; name: string; waypoints: Waypoint[] };

export const useRoutes = create<{ routes: Route[] }>(() => ({ routes: [] }));

export async function loadRoutes(): Promise<void> {
  useRoutes.setState({ routes: await readRoutes(database()) });
}

export function findRoute(id: string | null | undefined): Route | undefined {
  return useRoutes.getState().routes.find((route) => route.id === id);
}

export function makeRoute({ id, name, waypoints }: RouteInput): Route {
  const updatedAtMs = nowMs();
  return {
    id: id ?? newId(),
    name: name.trim(),
    waypoints,
    totalNm: pathLengthNm(waypoints),
    updatedAtMs,
    createdAtMs: findRoute(id)?.createdAtMs ?? updatedAtMs,
  };
}

export async function saveRoute(input: RouteInput): Promise<Route> {
  return putRoute(makeRoute(input));
}

/** Stores a route as it is, dates included, as when a deletion is undone. */
export async function putRoute(route: Route): Promise<Route> {
  await database().transaction((sql) => writeRoute(sql, route));
  useRoutes.setState(({ routes }) => ({ routes: [route, ...routes.filter(({ id }) => id !== route.id)] }));
  return route;
}

export async function deleteRoute(id: string): Promise<void> {
  await eraseRoute(database(), id);
  useRoutes.setState(({ routes }) => ({ routes: routes.filter((route) => route.id !== id) }));
}
