/** Keyed by counter id. The label and meaning are `tools.tasbih.presets.<id>` in the catalogues. */
export const DHIKR_PRESETS = {
  subhanAllah: { arabicText: 'سُبْحَانَ ٱللَّهِ', target: 33 },
  alhamdulillah: { arabicText: 'ٱلْحَمْدُ لِلَّهِ', target: 33 },
  allahuAkbar: { arabicText: 'ٱللَّهُ أَكْبَرُ', target: 34 },
  astaghfirullah: { arabicText: 'أَسْتَغْفِرُ ٱللَّهَ', target: 100 },
  tahlil: { arabicText: 'لَا إِلَٰهَ إِلَّا ٱللَّهُ', target: 100 },
  salawat: { arabicText: 'ٱللَّهُمَّ صَلِّ عَلَىٰ مُحَمَّدٍ', target: null },
} as const;

type DhikrPresetId = keyof typeof DHIKR_PRESETS;

/** Recited in this order after each prayer. */
export const AFTER_PRAYER_PRESET_IDS: DhikrPresetId[] = [
  'subhanAllah',
  'alhamdulillah',
  'allahuAkbar',
];

export function isDhikrPresetId(counterId: string): counterId is DhikrPresetId {
  return counterId in DHIKR_PRESETS;
}
