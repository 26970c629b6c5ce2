import type { FontLoader } from '../fontLoader';

export const webFontLoader: FontLoader = {
  async loadFont(fontFamily) {
    // After a failure, the browser draws the text in a fallback font.
    await document.fonts.load(`1em ${fontFamily}`).catch(console.error);
  },
};
