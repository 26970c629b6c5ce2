export * from './bidirectionalText';
export * from './buildPhoneUrl';
export * from './formatDates';
export * from './language';
export * from './normalizeSearchText';
export * from './personName';
export * from './removeInvisibleCharacters';
export * from './toLatinDigits';
