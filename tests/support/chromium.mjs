import fs from 'node:fs';
import path from 'node:path';

export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
    );
  const found = [
    process.env.CHROMIUM_PATH,
    ...onPath,
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find((file) => file && fs.existsSync(file));
  if (!found)
    throw new Error(
      'The browser tests need Chromium. Install it (`apt install chromium`) or set CHROMIUM_PATH.',
    );
  return found;
}
