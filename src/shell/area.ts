import type { Pages } from '../features/routing/pages';
import type { SlotFills } from '../features/slots/Slot';

/** One area of the product, as the shell plugs it in. */
export type Area = {
  /** Chooses the real services. Tests provide stand-ins in its place. */
  provideServices?: () => void;
  /**
   * Runs once the database and the saved stores are loaded, with or without a screen. It loads the area's state, and
   * returns what stops its tasks, timers and sockets. After delete-all it runs again.
   */
  start?: () => Promise<(() => void | Promise<void>) | void>;
  /** Deletes what the area keeps outside the database. */
  wipe?: () => Promise<void>;
  pages?: Pages;
  slots?: SlotFills;
};
