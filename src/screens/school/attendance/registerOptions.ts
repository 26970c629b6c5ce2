import { canReadRegister, type SectionRights } from '@riwaq/core';
import { t } from 'i18next';
import type { Option } from '../../../types/option';
import { toNamedOptions } from '../shared/schoolOptions';

/** The section's registers that `rights` can read. The daily register's value is null. */
export function listRegisterOptions(
  rights: SectionRights,
  subjects: readonly { id: string; name: string }[],
): Option<string | null>[] {
  return [
    { value: null, label: t('attendance.dailyRegister') },
    ...toNamedOptions(subjects),
  ].filter(option => canReadRegister(rights, option.value));
}
