import { useEffect, useState, type ReactNode } from 'react';

import { buildConfig } from '../../services/config';
import { GoogleBase } from './GoogleBase';

/** A refused key raises no event, so silence counts as failure. */
export const BASE_TIMEOUT_MS = 10000;

export type BaseView = { state: 'absent' | 'loading' | 'loaded'; element: ReactNode };

/** Mounting Google's map without a key crashes Android. */
export function useBaseView(): BaseView {
  const [state, setState] = useState<BaseView['state']>(buildConfig().hasGoogleKey ? 'loading' : 'absent');
  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('absent'), BASE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);
  return { state, element: state !== 'absent' && <GoogleBase onLoaded={() => setState('loaded')} /> };
}
