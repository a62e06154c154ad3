import { create } from 'zustand';

import type { Place } from '../lib/places/place';
import { nowMs } from '../services/clock';
import { database } from '../services/database/database';
import { deletePlaceRow, readPlaces, writePlace } from '../services/database/placeRows';
import { newId } from '../services/ids';

export type PlaceInput = Pick<Place, 'name' | 'lat' | 'lon' | 'category'> & Partial<Place>;

export const usePlaces = create<{ places: Place[] }>(() => ({ places: [] }));

export async function loadPlaces(): Promise<void> {
  usePlaces.setState({ places: await readPlaces(database()) });
}

export async function savePlace({
  id = newId(),
  name,
  lat,
  lon,
  category,
  note = '',
  createdAtMs = nowMs(),
}: PlaceInput): Promise<Place> {
  const place = { id, name, lat, lon, category, note, createdAtMs };
  await writePlace(database(), place);
  usePlaces.setState(({ places }) => ({ places: [place, ...places.filter((other) => other.id !== id)] }));
  return place;
}

export async function deletePlace(id: string): Promise<void> {
  await deletePlaceRow(database(), id);
  usePlaces.setState(({ places }) => ({ places: places.filter((place) => place.id !== id) }));
}
