import { fixQuality, type FixQuality } from '../../lib/position/fix';
import type { OwnShip } from '../../lib/position/ownShip';
import { usePosition } from '../../store/positionStore';
import { useNow } from '../../ui/useNow';

export type LiveShip = {
  /** The last known boat, however old. */
  last: OwnShip | null;
  /** Null once the fix is stale, so that numbers turn into dashes. */
  live: OwnShip | null;
  quality: FixQuality;
  nowMs: number;
};

export function useLiveShip(): LiveShip {
  const last = usePosition((state) => state.ownShip);
  const nowMs = Math.max(useNow(), last?.fix.timeMs ?? 0);
  const quality = fixQuality(last?.fix, nowMs);
  return { last, live: quality === 'stale' ? null : last, quality, nowMs };
}
