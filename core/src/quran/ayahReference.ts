/** Both numbers start at 1. */
export interface AyahReference {
  surah: number;
  ayah: number;
}

export const FIRST_AYAH: AyahReference = { surah: 1, ayah: 1 };

export function isSameAyah(first: AyahReference, second: AyahReference): boolean {
  return first.surah === second.surah && first.ayah === second.ayah;
}

/** 2:255 */
export function formatAyahReference({ surah, ayah }: AyahReference): string {
  return `${surah}:${ayah}`;
}
