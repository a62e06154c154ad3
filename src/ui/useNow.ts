import { useEffect, useState } from 'react';

import { nowMs } from '../services/clock';

/** The time, renewed at an interval. */
export function useNow(intervalMs = 1000): number {
  const [now, setNow] = useState(nowMs);
  useEffect(() => {
    const timer = setInterval(() => setNow(nowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
