import { isValidAyahReference, type AyahReference } from '@riwaq/core';
import type { ReaderParams } from '../../../navigation/routes/toolsRoutes';

export function toReaderParams({ surah, ayah }: AyahReference): ReaderParams {
  return { surah: String(surah), ayah: ayah === 1 ? undefined : String(ayah) };
}

/** Undefined when `params` name no ayah of the Quran. */
export function parseReaderParams(params: Partial<ReaderParams> = {}): AyahReference | undefined {
  const reference = { surah: Number(params.surah), ayah: Number(params.ayah ?? 1) };
  return isValidAyahReference(reference) ? reference : undefined;
}
