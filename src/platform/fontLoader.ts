export interface FontLoader {
  /** Resolves once text in `fontFamily` has its final size. Never rejects. */
  loadFont(fontFamily: string): Promise<void>;
}

/** For fonts that are installed with the app. */
export const bundledFontLoader: FontLoader = { loadFont: async () => undefined };
