import type { PrayerSettingsInput } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWrite } from '../../../hooks/useWrite';
import { savePrayerSettings } from '../../../services/timetableApi';
import { joinDetails } from '../../../utils/joinDetails';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { CalculationSheet } from './CalculationSheet';

const HIJRI_OFFSETS = [-2, -1, 0, 1, 2];

export function CalculationSection({ admin }: { admin: AdminTimetable }): ReactNode {
  const { t } = useTranslation();
  const { formatHijriDate } = useFormatters();
  const sendWrite = useWrite();
  const [openSheet, setOpenSheet] = useState<'calculation' | 'hijri' | null>(null);
  const { calculation, hijriOffsetDays } = admin.timetable;
  const settings: PrayerSettingsInput = {
    calculation: { highLatitudeRule: 'automatic', offsetMinutes: {}, ...calculation },
    hijriOffsetDays,
  };

  function saveSettings(newSettings: PrayerSettingsInput): Promise<unknown> {
    return sendWrite(savePrayerSettings(admin.organizationId, newSettings), t('common.saved'));
  }

  function describeHijriOffset(offsetDays: number): string {
    if (offsetDays === 0) {
      return t('timetable.hijri.standard');
    }
    return offsetDays > 0
      ? t('timetable.hijri.ahead', { count: offsetDays })
      : t('timetable.hijri.behind', { count: -offsetDays });
  }

  return (
    <Section title={t('timetable.calculation.title')}>
      <RowGroup>
        <ListRow
          icon="calculator-variant"
          tone="warning"
          title={t('timetable.calculation.formTitle')}
          subtitle={joinDetails(
            t(`prayer.methods.${calculation.method}`),
            t('timetable.calculation.asrSummary', {
              school: t(`prayer.asrSchools.${calculation.asrSchool}`),
            }),
          )}
          onPress={() => setOpenSheet('calculation')}
        />
        <ListRow
          icon="moon-waning-crescent"
          tone="info"
          title={t('timetable.hijri.title')}
          subtitle={joinDetails(
            formatHijriDate(admin.today, hijriOffsetDays),
            describeHijriOffset(hijriOffsetDays),
          )}
          onPress={() => setOpenSheet('hijri')}
        />
      </RowGroup>
      {openSheet === 'calculation' && (
        <CalculationSheet
          admin={admin}
          settings={settings}
          onSave={saveSettings}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'hijri' && (
        <OptionSheet
          title={t('timetable.hijri.question')}
          options={HIJRI_OFFSETS.map(value => ({
            value,
            label: formatHijriDate(admin.today, value),
            description: describeHijriOffset(value),
          }))}
          value={hijriOffsetDays}
          onSelect={offsetDays => saveSettings({ ...settings, hijriOffsetDays: offsetDays })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
}
