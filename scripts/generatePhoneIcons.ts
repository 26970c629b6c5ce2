// Usage: npm run generate:phone-icons. Draws the Android and iOS icons from the logo.
import { FIXED_COLORS, LOGO } from '@riwaq/core';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { exitWithError } from '../server/src/exitWithError';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Riwaq/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const LOGO_SIZE = 96;
/** A launcher shows the middle two thirds of an adaptive icon, and may cut that to a circle. */
const ADAPTIVE_VIEW_SIZE = 156;
/** A notification icon has almost no margin. */
const NOTIFICATION_VIEW_SIZE = 76;

const ROUNDED_BACKGROUND = '<rect width="96" height="96" rx="22" fill="url(#gradient)"/>';
const FULL_BACKGROUND = '<rect x="-48" y="-48" width="192" height="192" fill="url(#gradient)"/>';

function drawArch(crescentColor: string): string {
  return `<path d="${LOGO.archPath}" fill="none" stroke="white" stroke-width="5.5"
      stroke-linejoin="round" stroke-linecap="round"/>
    <path d="${LOGO.crescentPath}" fill="${crescentColor}"/>`;
}

const ARCH = drawArch(FIXED_COLORS.gold);
const MONOCHROME_ARCH = drawArch('white');

/** `viewSize` is the side of the square around the logo's centre that the image shows. */
function renderImage(shapes: string, pixelSize: number, viewSize = LOGO_SIZE): Sharp {
  const origin = (LOGO_SIZE - viewSize) / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
        viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
      <linearGradient id="gradient" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="96">
        <stop stop-color="${FIXED_COLORS.brandGradientStart}"/>
        <stop offset="1" stop-color="${FIXED_COLORS.brandGradientEnd}"/>
      </linearGradient>
      ${shapes}
    </svg>`),
  );
}

async function writeImages(directory: string, imagesByName: Record<string, Sharp>): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(directory, `${name}.png`));
  }
}

async function main(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImages(`${ANDROID_DIRECTORY}/mipmap-${density}`, {
      ic_launcher: renderImage(ROUNDED_BACKGROUND + ARCH, 48 * scale),
      ic_launcher_background: renderImage(FULL_BACKGROUND, 108 * scale, ADAPTIVE_VIEW_SIZE),
      ic_launcher_foreground: renderImage(ARCH, 108 * scale, ADAPTIVE_VIEW_SIZE),
      ic_launcher_monochrome: renderImage(MONOCHROME_ARCH, 108 * scale, ADAPTIVE_VIEW_SIZE),
    });
    await writeImages(`${ANDROID_DIRECTORY}/drawable-${density}`, {
      ic_notification: renderImage(MONOCHROME_ARCH, 24 * scale, NOTIFICATION_VIEW_SIZE),
      launch_logo: renderImage(ROUNDED_BACKGROUND + ARCH, LOGO_SIZE * scale),
    });
  }
  await writeImages(`${IOS_DIRECTORY}/AppIcon.appiconset`, {
    // The App Store rejects an icon that has an alpha channel.
    icon: renderImage(FULL_BACKGROUND + ARCH, 1024).removeAlpha(),
  });
  await writeImages(`${IOS_DIRECTORY}/LaunchLogo.imageset`, {
    'logo@2x': renderImage(ROUNDED_BACKGROUND + ARCH, LOGO_SIZE * 2),
    'logo@3x': renderImage(ROUNDED_BACKGROUND + ARCH, LOGO_SIZE * 3),
  });
}

main().catch(exitWithError);
