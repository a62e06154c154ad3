import { createContext, useContext, type ComponentType, type ReactElement } from 'react';

import type { LatLon } from '../../lib/geo/sphere';
import type { Place } from '../../lib/places/place';
import type { Waypoint } from '../../lib/routes/route';
import { ErrorBoundary } from '../../ui/ErrorBoundary';

type NoProps = object;
export type RouteProps = { id: string | null; name: string; waypoints: Waypoint[] };

/** The places where one area shows something inside another's screen, with what each is told. */
export type SlotProps = {
  /** Inside the main chart. These draw and listen through `useMapView`, and render nothing. */
  chartShapes: NoProps;
  chartBanners: NoProps;
  chartPills: NoProps;
  /** The safety buttons above MOB. */
  chartButtons: NoProps;
  /** Panels under the chart. */
  chartDock: NoProps;
  /** Tiles under SOG, COG and GPS. */
  topBar: NoProps;
  layerRows: NoProps;
  /** Rows of the long-press sheet, and of a feature's details. */
  pointActions: { at: LatLon; name?: string };
  /** Cards of the route editor, between its waypoints and its actions. */
  routeCards: RouteProps;
  routeActions: RouteProps;
  /** Inside any map that shows the route being edited. */
  draftShapes: RouteProps;
  /** A line in the panel for planning on the chart. */
  draftStatus: RouteProps;
  placeActions: { place: Place };
  moreRows: NoProps;
  settingsRows: NoProps;
  boatFields: NoProps;
};

/** What an area puts into the slots. */
export type SlotFills = { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };

export const SlotContext = createContext<readonly SlotFills[]>([]);

export function Slot<Name extends keyof SlotProps>({ slot, ...props }: { slot: Name } & SlotProps[Name]): ReactElement {
  const parts = useContext(SlotContext).flatMap((fills) => (fills[slot] ? [fills[slot] as ComponentType<object>] : []));
  return (
    <>
      {parts.map((Part, index) => (
        <ErrorBoundary key={index}>
          <Part {...props} />
        </ErrorBoundary>
      ))}
    </>
  );
}
