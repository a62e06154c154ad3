import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Software WebGL, so that Skia draws on a machine without a GPU. */
export const CHROMIUM_ARGS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'];

export function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((dir: string) => NAMES.map((name) => join(dir, name)));
  const found = [process.env.CHROMIUM_PATH ?? '', ...onPath, ...USUAL_PLACES].find(existsSync);
  if (!found)
    throw new Error(
      'No Chromium or Chrome was found. Install one (on Debian: apt-get install chromium), or set CHROMIUM_PATH.',
    );
  return found;
}
