import { t } from '../i18n/text';
import { messageOf } from '../lib/basics/inputError';
import { raiseAlert } from '../store/alertStore';
import { loadSavedStores } from '../store/savedStore';
import type { Area } from './area';

/** An area that fails to start is reported, and the others run without it. */
export async function startAreas(areas: readonly Area[]): Promise<void> {
  await loadSavedStores();
  await Promise.all(
    areas.map(async (area, index) => {
      try {
        await area.start?.();
      } catch (error) {
        raiseAlert({
          id: `startFailed${index}`,
          level: 'fault',
          message: t('startUp.partFailed', { cause: messageOf(error) }),
        });
      }
    }),
  );
}
