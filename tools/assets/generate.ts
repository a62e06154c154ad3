import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { GENERATED_ASSETS_DIR } from '../paths';
import { CHART_BUILDER_INPUTS, makeWhenChanged } from '../stamp';

export const PRACTICE_PACK = join(GENERATED_ASSETS_DIR, 'practice.pack');
export const COASTLINE_PACK = join(GENERATED_ASSETS_DIR, 'coastline.pack');

/** Makes the files that the app bundles. */
export async function generateAssets(): Promise<void> {
  await makeWhenChanged(
    GENERATED_ASSETS_DIR,
    ['tools/assets', 'src/lib/practice', ...CHART_BUILDER_INPUTS],
    async () => {
      console.error('Making the bundled charts and sound…');
      const { practicePack, coastlinePack } = await import('./packs');
      writeFileSync(PRACTICE_PACK, practicePack());
      writeFileSync(COASTLINE_PACK, coastlinePack());
      writeFileSync(join(GENERATED_ASSETS_DIR, 'chime.wav'), (await import('./chime')).chimeWav());
    },
  );
}
