import { existsSync } from 'node:fs';
import path from 'node:path';

const DISABLED_FEATURES = [
  // Headless Chromium loads these for each browser context, at about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // --disable-features replaces Playwright's own list, from which these come.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

function findChromiumPath(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = directories.flatMap(directory =>
    ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

/** Playwright launch options for the installed Chromium, which can resolve only loopback. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
