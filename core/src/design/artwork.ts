// SVG path data, shared by the app and by what the server draws.

/** Drawn in a 390 x 156 box. The arcade wall fills the box below `wallTop`. */
export const SKYLINE = {
  width: 390,
  height: 156,
  wallTop: 108,
  sun: { x: 256, y: 52, radius: 17, glowRadius: 70 },
  moonPath: 'M262 2a15 15 0 1 0 15 19.8a12.6 12.6 0 0 1-15-19.8',
  distantPath:
    'M175.12 108C170.5 96.1 183.1 92.6 188 87C192.9 92.6 205.5 96.1 200.88 108zM187.3 88.4v-6.3h1.4v6.3z' +
    'M373 130V84h-3v-4h4V60h-2.5v-3.5h3.5V48L378 34L381 48v8.5h3.5v3.5h-2.5V80h4v4h-3V130z',
  mosquePath:
    'M268.4 80C258.5 54.5 285.5 47 296 35C306.5 47 333.5 54.5 323.6 80zM295.3 38v-13.5h1.4v13.5z' +
    'M242.96 97C239 86.8 249.8 83.8 254 79C258.2 83.8 269 86.8 265.04 97zM253.3 80.2v-5.4h1.4v5.4z' +
    'M326.96 97C323 86.8 333.8 83.8 338 79C342.2 83.8 353 86.8 349.04 97zM337.3 80.2v-5.4h1.4v5.4z' +
    'M221 130V66h-3v-4h4V42h-2.5v-3.5h3.5V30L226 16L229 30v8.5h3.5v3.5h-2.5V62h4v4h-3V130z' +
    'M357 130V54h-3v-4h4V30h-2.5v-3.5h3.5V18L362 4L365 18v8.5h3.5v3.5h-2.5V50h4v4h-3V130z' +
    'M266 79h60v17h26v14H240V96h26z',
};

const ARCADE_SPACING = 17;

/** The arcade's lit windows, from the skyline's right edge to `width` units left of it. */
export function createArcadePath(width: number): string {
  return Array.from(
    { length: Math.ceil(width / ARCADE_SPACING) + 1 },
    (_, index) => `M${377 - index * ARCADE_SPACING} 131v-8.8c0-4 3-5.2 5-7.2c2 2 5 3.2 5 7.2V131z`,
  ).join('');
}

/** Drawn in a 96 x 96 box. */
export const LOGO = {
  archPath: 'M27 80V60C14 44 26 30 37 25c5-2.5 9-5 11-9c2 4 6 6.5 11 9c11 5 23 19 10 35v20',
  crescentPath: 'M47.5 37a12.5 12.5 0 1 0 12.5 16.5a10.5 10.5 0 0 1-12.5-16.5',
};
