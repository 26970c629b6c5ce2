import { Font } from '@react-pdf/renderer';
import { removeInvisibleCharacters } from '@riwaq/core';
import { createRequire } from 'node:module';

const { resolve: resolvePath } = createRequire(import.meta.url);

/** NotoSans has Cyrillic, Greek, Devanagari and the Latin letters that Figtree lacks. */
const NOTO_PACKAGE_NAMES = {
  NotoSans: '@expo-google-fonts/noto-sans',
  NotoSansBengali: '@expo-google-fonts/noto-sans-bengali',
  NotoSansGujarati: '@expo-google-fonts/noto-sans-gujarati',
  NotoSansKannada: '@expo-google-fonts/noto-sans-kannada',
  NotoSansMalayalam: '@expo-google-fonts/noto-sans-malayalam',
  NotoSansTamil: '@expo-google-fonts/noto-sans-tamil',
  NotoSansTelugu: '@expo-google-fonts/noto-sans-telugu',
  NotoSansThai: '@expo-google-fonts/noto-sans-thai',
};

/** Unifont has a plain glyph for every remaining script. */
const FALLBACK_FAMILIES = [...Object.keys(NOTO_PACKAGE_NAMES), 'Unifont'];

/** Characters that Figtree or IBM Plex Sans Arabic is known to have. */
const BASIC_TEXT_PATTERN = /^[ -~\u00A0£·–’\u060C\u0621-\u064A]*$/;
const EMOJI_PATTERN = /[\u{1F000}-\u{1FFFF}]|\uFE0F/gu;
const ARABIC_VOWEL_MARK_PATTERN = /[\u064B-\u0652]/g;

function registerFamily(family: string, regularPath: string, boldPath = regularPath): void {
  Font.register({
    family,
    fonts: [{ src: resolvePath(regularPath) }, { src: resolvePath(boldPath), fontWeight: 'bold' }],
  });
}

for (const family of ['Figtree', 'IBMPlexSansArabic']) {
  const pathPrefix = `../../../src/assets/fonts/${family}`;
  registerFamily(family, `${pathPrefix}-Medium.ttf`, `${pathPrefix}-Bold.ttf`);
}
for (const [family, packageName] of Object.entries(NOTO_PACKAGE_NAMES)) {
  registerFamily(
    family,
    `${packageName}/500Medium/${family}_500Medium.ttf`,
    `${packageName}/700Bold/${family}_700Bold.ttf`,
  );
}
registerFamily('Unifont', '@fontsource/unifont/files/unifont-latin-400-normal.woff');

/** In order of preference. The renderer loads each listed font, so basic text lists no fallback. */
export function listFontFamilies(text: string, isArabic: boolean): string[] {
  const families = isArabic ? ['IBMPlexSansArabic', 'Figtree'] : ['Figtree', 'IBMPlexSansArabic'];
  return BASIC_TEXT_PATTERN.test(text) ? families : [...families, ...FALLBACK_FAMILIES];
}

/** Omits emoji, which no font has, and Arabic vowel marks, which the renderer draws over letters. */
export function toPrintableText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(EMOJI_PATTERN, '')
    .replace(ARABIC_VOWEL_MARK_PATTERN, '');
}
