// Copies the fonts from their npm packages and writes their WOFF2 subsets for the web.
// Usage: npm run generate:fonts -- [Material Design icon names to add]
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const GLYPH_MAP_PATH = 'src/assets/iconGlyphs.json';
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

// Latin, Arabic, Latin Extended Additional, punctuation and symbols, ornate parentheses.
const TEXT_CODE_POINT_RANGES = [
  [0x20, 0x36f],
  [0x600, 0x8ff],
  [0x1e00, 0x1eff],
  [0x2000, 0x22ff],
  [0xfd3e, 0xfd3f],
] as const;

async function writeWebFont(
  sourcePath: string,
  fontName: string,
  codePoints: number[],
): Promise<void> {
  const subset = await subsetFont(await readFile(sourcePath), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
  });
  await writeFile(`web/public/fonts/${fontName}.woff2`, subset);
}

async function generateTextFonts(): Promise<void> {
  const codePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  for (const { packageName, family, styles } of TEXT_FONTS) {
    const packageDirectory = `node_modules/@expo-google-fonts/${packageName}`;
    await copyFile(`${packageDirectory}/LICENSE_FONT`, `src/assets/fonts/${family}-LICENSE.txt`);
    for (const style of styles) {
      const sourcePath = `${packageDirectory}/${style}/${family}_${style}.ttf`;
      const fontName = `${family}-${style.replace(/^\d+/, '')}`;
      await copyFile(sourcePath, `src/assets/fonts/${fontName}.ttf`);
      await writeWebFont(sourcePath, fontName, codePoints);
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
  await writeWebFont(
    `${ICON_PACKAGE_DIRECTORY}/fonts/MaterialDesignIcons.ttf`,
    'MaterialDesignIcons',
    Object.values(glyphs),
  );
}

Promise.all([generateTextFonts(), generateIconFont(process.argv.slice(2))]);
