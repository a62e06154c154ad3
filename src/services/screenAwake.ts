import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** A browser may refuse, and the screen then sleeps as usual. */
export function keepScreenAwake(reason: string, awake: boolean): void {
  (awake ? activateKeepAwakeAsync(reason) : deactivateKeepAwake(reason)).catch(() => undefined);
}
