export * from './ayahReference';
export * from './quranDivisions';
export * from './quranText';
export * from './searchQuranText';
export * from './searchSurahs';
export * from './surahs';
