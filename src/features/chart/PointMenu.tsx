import { useFormatter } from '../../store/settingsStore';
import { openSheet } from '../../ui/sheets';
import { useMapListener } from '../map/mapHooks';
import { Slot } from '../slots/Slot';

/** A long press offers what can be done at that position. */
export function PointMenu(): null {
  const format = useFormatter();
  useMapListener({
    onLongPress: (at) =>
      openSheet({ title: format.position(at), testID: 'point', content: <Slot slot="pointActions" at={at} /> }),
  });
  return null;
}
