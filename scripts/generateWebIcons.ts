// Usage: npm run generate:web-icons. Draws the installed web app's icons from the logo.
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { exitWithError } from '../server/src/exitWithError';

const OUTPUT_DIRECTORY = 'web/public/icons';

async function writeIcon(fileName: string, svg: string, size: number): Promise<void> {
  await sharp(Buffer.from(svg)).resize(size).png().toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

async function main(): Promise<void> {
  const logo = await readFile('web/public/logo.svg', 'utf8');
  // The launcher cuts its own shape, so the background fills the square and the arch has a margin.
  const maskableLogo = logo
    .replace('viewBox="0 0 96 96"', 'viewBox="-12 -12 120 120"')
    .replace('width="96" height="96" rx="22"', 'x="-12" y="-12" width="120" height="120"');

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeIcon('icon-192.png', logo, 192);
  await writeIcon('icon-512.png', logo, 512);
  await writeIcon('maskable-512.png', maskableLogo, 512);
  await writeIcon('apple-touch-icon.png', maskableLogo, 180);
}

main().catch(exitWithError);
