import { createArcadePath, SKYLINE } from '../design/artwork';
import { FIXED_COLORS, SKY_COLORS, SKY_GRADIENT_OFFSETS } from '../design/colors';
import type { SkyPeriod } from '../prayer/skyPeriod';

// In skyline units: enough arcade for the widest screen, and room above for the sun's glow.
const DRAWING_WIDTH = 2000;
const DRAWING_TOP = -20;

export function createSkyCssGradient(period: SkyPeriod): string {
  const { gradient } = SKY_COLORS[period];
  const stops = SKY_GRADIENT_OFFSETS.map((offset, index) => `${gradient[index]} ${offset * 100}%`);
  return `linear-gradient(177deg, ${stops.join(', ')})`;
}

/** A wide, transparent background image with the mosque at its right edge. */
export function createSkylineCssImage(period: SkyPeriod, color: string): string {
  const { sun, moonPath, distantPath, mosquePath, wallTop } = SKYLINE;
  const { gold, sunGlow } = FIXED_COLORS;
  const left = SKYLINE.width - DRAWING_WIDTH;
  const moonMarkup = `<path d="${moonPath}" fill="${gold}"/>`;
  const sunMarkup = `
    <radialGradient id="sun-glow">
      <stop stop-color="${sunGlow}" stop-opacity="0.6"/>
      <stop offset="1" stop-color="${sunGlow}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${sun.x}" cy="${sun.y}" r="${sun.glowRadius}" fill="url(#sun-glow)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="${sun.radius}" fill="${FIXED_COLORS.sun}"/>`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" fill="${color}"
      viewBox="${left} ${DRAWING_TOP} ${DRAWING_WIDTH} ${SKYLINE.height - DRAWING_TOP}">
      ${period === 'night' || period === 'dawn' ? moonMarkup : sunMarkup}
      <path d="${distantPath}" fill-opacity="0.35"/>
      <path d="${mosquePath}"/>
      <rect x="${left}" y="${wallTop}" width="${DRAWING_WIDTH}" height="${SKYLINE.height}"/>
      <path d="${createArcadePath(DRAWING_WIDTH)}" fill="${gold}" fill-opacity="0.55"/>
    </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}
