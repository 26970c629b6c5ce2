// Copies the fonts from their npm packages and converts them to WOFF2 for the web.
// Usage: npm run generate:fonts -- [Material Design icon names to add]
import { convert } from 'fontverter';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const GLYPH_MAP_PATH = 'src/assets/iconGlyphs.json';
const WEB_FONT_DIRECTORY = 'web/public/fonts';
const ICON_PACKAGE_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons';

const TEXT_FONTS = [
  {
    packageName: 'figtree',
    family: 'Figtree',
    styles: ['500Medium', '600SemiBold', '700Bold', '800ExtraBold'],
  },
  {
    packageName: 'ibm-plex-sans-arabic',
    family: 'IBMPlexSansArabic',
    styles: ['500Medium', '700Bold'],
  },
  { packageName: 'amiri-quran', family: 'AmiriQuran', styles: ['400Regular'] },
];

/** Text fonts are not subset: under IBM Plex's licence, a modified font must be renamed. */
async function generateTextFonts(): Promise<void> {
  for (const { packageName, family, styles } of TEXT_FONTS) {
    const packageDirectory = `node_modules/@expo-google-fonts/${packageName}`;
    await copyFile(`${packageDirectory}/LICENSE_FONT`, `src/assets/fonts/${family}-LICENSE.txt`);
    for (const style of styles) {
      const sourcePath = `${packageDirectory}/${style}/${family}_${style}.ttf`;
      const fontName = `${family}-${style.replace(/^\d+/, '')}`;
      await copyFile(sourcePath, `src/assets/fonts/${fontName}.ttf`);
      const webFont = await convert(await readFile(sourcePath), 'woff2');
      await writeFile(`${WEB_FONT_DIRECTORY}/${fontName}.woff2`, webFont);
    }
  }
}

async function readGlyphMap(path: string): Promise<Record<string, number>> {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function generateIconFont(addedNames: string[]): Promise<void> {
  const allGlyphs = await readGlyphMap(
    `${ICON_PACKAGE_DIRECTORY}/glyphmaps/MaterialDesignIcons.json`,
  );
  const names = [...Object.keys(await readGlyphMap(GLYPH_MAP_PATH)), ...addedNames];
  const unknownNames = names.filter(name => !(name in allGlyphs));
  if (unknownNames.length > 0) {
    throw new Error(`Unknown Material Design icon names: ${unknownNames.join(', ')}`);
  }
  const glyphs = Object.fromEntries(
    Object.entries(allGlyphs).filter(([name]) => names.includes(name)),
  );
  await writeFile(GLYPH_MAP_PATH, `${JSON.stringify(glyphs, null, 2)}\n`);
  const subset = await subsetFont(
    await readFile(`${ICON_PACKAGE_DIRECTORY}/fonts/MaterialDesignIcons.ttf`),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: 'woff2' },
  );
  await writeFile(`${WEB_FONT_DIRECTORY}/MaterialDesignIcons.woff2`, subset);
}

Promise.all([generateTextFonts(), generateIconFont(process.argv.slice(2))]);
