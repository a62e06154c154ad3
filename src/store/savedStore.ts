import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { database } from '../services/database/database';
import { reportSaveFailure } from './alertStore';

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Shows the change at once and saves it. A failure is shown to the user, and never thrown. */
  save: (change: Partial<State>) => Promise<void>;
  /** Saves first and shows the change after, for what must survive a kill. A failure is thrown, and changes nothing. */
  commit: (change: Partial<State>) => Promise<void>;
};

const loaders = new Map<string, (json: string | undefined) => void>();

/** A store kept in SQLite as one JSON document. Every field of the schema needs a default. */
export function createSavedStore<Schema extends z.ZodObject>(key: string, schema: Schema): SavedStore<z.infer<Schema>> {
  type State = z.infer<Schema>;
  const store = create<State>(() => schema.parse({}));
  const write = (state: State): Promise<void> =>
    database().run('INSERT OR REPLACE INTO documents VALUES (?, ?)', key, JSON.stringify(state));

  // Field by field, so that one bad value does not cost the others.
  loaders.set(key, (json = '{}') => {
    const valid = Object.entries(JSON.parse(json)).filter(
      ([field, value]) => schema.shape[field]?.safeParse(value).success,
    );
    store.setState(schema.parse(Object.fromEntries(valid)), true);
  });

  return Object.assign(store, {
    async save(change: Partial<State>) {
      store.setState(change);
      await write(store.getState()).catch(reportSaveFailure);
    },
    async commit(change: Partial<State>) {
      await write({ ...store.getState(), ...change });
      store.setState(change);
    },
  });
}

/** A store without a document goes back to its defaults. */
export async function loadSavedStores(): Promise<void> {
  const rows = await database().all<{ key: string; json: string }>('SELECT key, json FROM documents');
  for (const [key, load] of loaders) load(rows.find((row) => row.key === key)?.json);
}
