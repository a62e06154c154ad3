import type { Pages } from '../features/routing/pages';
import type { SlotFills } from '../features/slots/Slot';

/** One area of the product, as the shell plugs it in. */
export type Area = {
  /** Chooses the real services. Tests provide stand-ins in its place. */
  provideServices?: () => void;
  /** Runs once the database and the saved stores are loaded. It loads the area's state and starts its listeners. */
  start?: () => Promise<void>;
  pages?: Pages;
  slots?: SlotFills;
};
