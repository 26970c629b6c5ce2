// Tiles build/screenshots/routes/<variant>/<name>.<viewport>.png into build/contact-sheets.
import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { exitWithError } from '../server/src/exitWithError';

const INPUT_DIRECTORY = 'build/screenshots/routes';
const OUTPUT_DIRECTORY = 'build/contact-sheets';
const CAPTION_HEIGHT = 24;
const TILE_GAP = 10;

interface SheetLayout {
  tileWidth: number;
  tileHeight: number;
  columnCount: number;
  rowCount: number;
}

const LAYOUTS_BY_VIEWPORT: Record<string, SheetLayout> = {
  narrow: { tileWidth: 272, tileHeight: 544, columnCount: 7, rowCount: 3 },
  phone: { tileWidth: 273, tileHeight: 591, columnCount: 7, rowCount: 3 },
  desktop: { tileWidth: 656, tileHeight: 410, columnCount: 3, rowCount: 4 },
};

function createCaption(filePath: string, width: number): Buffer {
  const [name] = path.basename(filePath).split('.');
  return Buffer.from(
    `<svg width="${width}" height="${CAPTION_HEIGHT}">
       <text y="17" font-family="sans-serif" font-size="14" fill="white">${name}</text>
     </svg>`,
  );
}

async function writeSheet(
  filePaths: string[],
  { tileWidth, tileHeight, columnCount }: SheetLayout,
  outputPath: string,
): Promise<void> {
  const cellWidth = tileWidth + TILE_GAP;
  const cellHeight = CAPTION_HEIGHT + tileHeight + TILE_GAP;
  const overlays = await Promise.all(
    filePaths.map(async (filePath, index): Promise<OverlayOptions[]> => {
      const left = TILE_GAP + (index % columnCount) * cellWidth;
      const top = Math.floor(index / columnCount) * cellHeight;
      const tile = await sharp(filePath).resize(tileWidth, tileHeight).toBuffer();
      return [
        { input: createCaption(filePath, tileWidth), left, top },
        { input: tile, left, top: top + CAPTION_HEIGHT },
      ];
    }),
  );
  const width = TILE_GAP + columnCount * cellWidth;
  const height = Math.ceil(filePaths.length / columnCount) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: 'dimgray' } })
    .composite(overlays.flat())
    .toFile(outputPath);
}

async function writeVariantSheets(variantName: string): Promise<void> {
  const directory = path.join(INPUT_DIRECTORY, variantName);
  const fileNames = (await readdir(directory)).sort();

  for (const [viewportName, layout] of Object.entries(LAYOUTS_BY_VIEWPORT)) {
    const filePaths = fileNames
      .filter(fileName => fileName.endsWith(`.${viewportName}.png`))
      .map(fileName => path.join(directory, fileName));
    const tileCount = layout.columnCount * layout.rowCount;

    for (let index = 0; index * tileCount < filePaths.length; index += 1) {
      const outputPath = `${OUTPUT_DIRECTORY}/${variantName}-${viewportName}-${index + 1}.png`;
      await writeSheet(
        filePaths.slice(index * tileCount, (index + 1) * tileCount),
        layout,
        outputPath,
      );
      console.log(outputPath);
    }
  }
}

async function main(): Promise<void> {
  // A run that selects only flow screenshots creates no input.
  const variantNames = existsSync(INPUT_DIRECTORY) ? await readdir(INPUT_DIRECTORY) : [];
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const variantName of variantNames) {
    await writeVariantSheets(variantName);
  }
}

main().catch(exitWithError);
