import italicFont from '@expo-google-fonts/fira-sans-condensed/400Regular_Italic/FiraSansCondensed_400Regular_Italic.ttf';
import regularFont from '@expo-google-fonts/fira-sans-condensed/400Regular/FiraSansCondensed_400Regular.ttf';
import boldFont from '@expo-google-fonts/fira-sans-condensed/600SemiBold/FiraSansCondensed_600SemiBold.ttf';

import coastline from '../../../assets/generated/coastline.pack';
import practiceChart from '../../../assets/generated/practice.pack';
import type { BundledFile } from './bundle';
import { readAsset } from './readAsset';

const ASSETS: Record<BundledFile, number> = { practiceChart, coastline, regularFont, italicFont, boldFont };

export function readBundledFile(file: BundledFile): Promise<Uint8Array> {
  return readAsset(ASSETS[file]);
}
